// SCAFFOLD
import type { User } from '../domain/records/user';

export interface AccountServices {
  auth?: {
    signInWithPassword(email: string, password: string): Promise<unknown>;
    onUserChange(listener: (user: User | null) => void): () => void;
  };
}
