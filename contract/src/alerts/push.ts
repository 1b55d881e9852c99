/** The content of a push notification. The alert itself is read from the server. */
export interface PushMessage {
  alertId: string;
  title: string;
  body: string;
}
