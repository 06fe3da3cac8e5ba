const JobsScreen = (): null => null;

export default JobsScreen;
