import { matchesConfirmationWord } from './matchesConfirmationWord';

describe('matchesConfirmationWord', () => {
  it.each(['OBRIŠI', 'obrisi', ' Obriši ', 'ОБРИШИ'])('accepts "%s"', text => {
    expect(matchesConfirmationWord(text, 'OBRIŠI')).toBe(true);
  });

  it.each(['', 'OBRIŠ', 'DELETE', 'ne obriši'])('refuses "%s"', text => {
    expect(matchesConfirmationWord(text, 'OBRIŠI')).toBe(false);
  });
});
