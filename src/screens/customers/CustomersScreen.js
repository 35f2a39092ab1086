export const CustomersScreen = () => null;
