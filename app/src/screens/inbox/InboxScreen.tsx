const InboxScreen = (): null => null;

export default InboxScreen;
