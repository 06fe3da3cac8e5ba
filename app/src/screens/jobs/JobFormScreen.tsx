const JobFormScreen = (): null => null;

export default JobFormScreen;
