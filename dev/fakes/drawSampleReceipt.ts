const LINES = [
  '======== FISKALNI RAČUN ========',
  'HOME CENTER',
  'Prodavnica 12',
  '',
  '-------- PROMET PRODAJA --------',
  'Naziv           Kol.      Ukupno',
  'Veš-mašina WM-4471              ',
  '54.990,00          1   54.990,00',
  '--------------------------------',
  'Ukupan iznos:          54.990,00',
  'Platna kartica:        54.990,00',
  '================================',
  'PDV 20%                 9.165,00',
  '================================',
  'Brojač računa:       1042/1187PP',
  '',
  'PRIMER / SAMPLE',
  '',
  '==== KRAJ FISKALNOG RAČUNA =====',
];

/** Returns the data URI of a made-up receipt on a table, as a 900×1200 JPEG. */
export function drawSampleReceipt(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext returned null');
  }
  context.fillStyle = '#8C7B68';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(-0.015);
  context.filter = 'drop-shadow(0 8px 14px rgba(0, 0, 0, 0.35))';
  context.fillStyle = '#F7F4EC';
  context.fillRect(-350, -540, 700, 1080);
  context.filter = 'none';
  context.fillStyle = '#33312E';
  context.font = '32px monospace';
  context.textAlign = 'center';
  LINES.forEach((line, index) => context.fillText(line, 0, index * 51 - 450));
  return canvas.toDataURL('image/jpeg');
}
