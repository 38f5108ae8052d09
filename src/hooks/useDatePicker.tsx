import DatePickerSheet, {
  type DatePickerRequest,
} from '../components/overlay/DatePickerSheet';
import { useOverlay } from '../context/overlayContext';

/** Returns a function that shows the system's picker and resolves with undefined on a dismissal. */
export function useDatePicker(): (
  request: DatePickerRequest,
) => Promise<string | undefined> {
  const overlay = useOverlay();
  return request =>
    overlay.openOverlay<string>(close => (
      <DatePickerSheet request={request} onClose={close} />
    )).result;
}
