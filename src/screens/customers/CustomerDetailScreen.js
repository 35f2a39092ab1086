export const CustomerDetailScreen = () => null;
