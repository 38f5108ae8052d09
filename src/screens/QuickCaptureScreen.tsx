import CaptureForm from '../components/capture/CaptureForm';
import Screen from '../components/Screen';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { deviceStateQuery } from '../services/settings';

const QuickCaptureScreen = () => {
  const deviceState = useLiveQuery(deviceStateQuery);
  return deviceState ? (
    <CaptureForm draft={deviceState.captureDraft} />
  ) : (
    <Screen />
  );
};

export default QuickCaptureScreen;
