const CandidateScreen = (): null => null;

export default CandidateScreen;
