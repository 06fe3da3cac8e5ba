const FollowUpsScreen = (): null => null;

export default FollowUpsScreen;
