import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  // A double tap: the dialog of the first tap is still open.
  errorCodes.IN_PROGRESS,
];

export const isPickerCancellation = (error: unknown) =>
  isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code);
