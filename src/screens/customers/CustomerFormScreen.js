export const CustomerFormScreen = () => null;
