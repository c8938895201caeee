import { parseDeviceTime } from '../deviceTime';
import type { DraftExtractor } from '../DraftExtractor';
import { isWarrantyText } from './isWarrantyText';
import { extractReminder } from './reminder/extractReminder';
import { tokenizeText } from './tokens/tokenizeText';
import { extractWarranty } from './warranty/extractWarranty';

/** Reads the text on this server, with no outside service. */
export const ruleExtractor: DraftExtractor = {
  async extractDraft(request) {
    const text = tokenizeText(request.text, request.language);
    const now = parseDeviceTime(request.deviceDate);
    return isWarrantyText(text, now.date)
      ? extractWarranty(text, now.date)
      : extractReminder(text, now);
  },
};
