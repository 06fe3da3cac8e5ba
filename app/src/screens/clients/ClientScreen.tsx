const ClientScreen = (): null => null;

export default ClientScreen;
