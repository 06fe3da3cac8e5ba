const ClientFormScreen = (): null => null;

export default ClientFormScreen;
