export interface StoredAccount {
  id: string;
  name: string;
}
