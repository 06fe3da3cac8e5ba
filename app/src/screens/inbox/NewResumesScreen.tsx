const NewResumesScreen = (): null => null;

export default NewResumesScreen;
