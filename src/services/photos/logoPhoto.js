/** The cache's reference to the company's logo, or null without a logo. */
export function getLogoPhoto(company) {
  if (!company.logoUrl) {
    return null;
  }
  return {photoKey: company.logoUrl.split('/').pop(), size: 'full'};
}
