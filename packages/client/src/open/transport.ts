export interface DownloadRequest {
  path: string;
  /** Sent as the bearer token. */
  downloadToken: string;
  /** The first byte to receive. Above zero, the transport sends a `Range` header. */
  offsetBytes: number;
  /** Receives the bytes from `offsetBytes` on, in order. */
  onChunk: (chunk: Uint8Array) => void;
}

/** HTTP without a session. Both functions reject with an `ApiError`. */
export interface AccessTransport {
  postJson: <Response>(path: string, body: object) => Promise<Response>;
  download: (request: DownloadRequest) => Promise<void>;
}
