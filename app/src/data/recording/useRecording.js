import { useSelector } from 'react-redux';
import { selectHasRecording } from './recordingSlice.js';

export const useHasRecording = () => useSelector(selectHasRecording);
