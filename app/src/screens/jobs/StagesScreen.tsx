const StagesScreen = (): null => null;

export default StagesScreen;
