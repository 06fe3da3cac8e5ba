const CandidateFormScreen = (): null => null;

export default CandidateFormScreen;
