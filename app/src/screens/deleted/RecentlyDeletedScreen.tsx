const RecentlyDeletedScreen = (): null => null;

export default RecentlyDeletedScreen;
