const MentionsScreen = (): null => null;

export default MentionsScreen;
