const SearchScreen = (): null => null;

export default SearchScreen;
