// SCAFFOLD
export const auth = { email: 'Imejl', password: 'Lozinka', signIn: 'Prijavi se' };
