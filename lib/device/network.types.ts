export interface HttpReply {
  status: number;
  headers: { get(name: string): string | null };
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): () => void;
  get(url: string, signal: AbortSignal): Promise<HttpReply>;
}
