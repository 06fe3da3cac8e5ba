const ThreadScreen = (): null => null;

export default ThreadScreen;
