import {formatWhatsAppNumber} from './phoneNumber';

function appendText(url, parameterName, text) {
  return text ? `${url}?${parameterName}=${encodeURIComponent(text)}` : url;
}

/** The ways to reach a contact, as `{channel, url}`. `message` is optional prefilled text. */
export function listContactLinks({phone, email, message}) {
  const links = [];
  const whatsAppNumber = formatWhatsAppNumber(phone);
  if (phone) {
    links.push({channel: 'call', url: `tel:${phone.replace(/[^\d+]/g, '')}`});
  }
  if (whatsAppNumber) {
    const url = `https://wa.me/${whatsAppNumber}`;
    links.push({channel: 'whatsApp', url: appendText(url, 'text', message)});
  }
  if (email) {
    const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
    links.push({channel: 'email', url: appendText(url, 'body', message)});
  }
  return links;
}
