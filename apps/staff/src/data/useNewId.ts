import { useDevice } from '../device/deviceContext';

/** Makes a UUID, for a cart's or a payment's `clientId`. */
export function useNewId(): () => string {
  return useDevice().services.newId;
}
