const JobScreen = (): null => null;

export default JobScreen;
