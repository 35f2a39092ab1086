export const CustomerPickerScreen = () => null;
