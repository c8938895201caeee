// SCAFFOLD
export const auth = { email: 'Email', password: 'Password', signIn: 'Sign in' } as const;
