import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST } from '../../dev/emulatorConfig';
import { EMULATOR_PORTS } from '../../src/constants/firebase';

const OOB_CODES_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_FIREBASE_OPTIONS.projectId}/oobCodes`;

interface EmailedLink {
  email: string;
  oobCode: string;
  oobLink: string;
}

/** Returns the newest unused link that the Auth emulator would have sent to `email`. */
export async function fetchEmailedLink(email: string) {
  const response = await fetch(OOB_CODES_URL);
  const { oobCodes }: { oobCodes: EmailedLink[] } = await response.json();
  const link = oobCodes.filter(entry => entry.email === email).pop();
  if (!link) {
    throw new Error(`the Auth emulator has no link for ${email}`);
  }
  return link;
}
