/** Data that lives on the server. */
export interface Remote<Data> {
  data: Data | undefined;
  /** Its message is Turkish, and fit to show. */
  error: Error | undefined;
  /** Asked for, with neither data nor an error yet. */
  isLoading: boolean;
  /** When the data was last known to be right, by the server's clock. */
  updatedAt: number | undefined;
  refetch(): void;
}
