import { account } from './account';
import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { detail } from './detail';
import { form } from './form';
import { home } from './home';
import { notifications } from './notifications';
import { proof } from './proof';
import { receipt } from './receipt';
import { reminder } from './reminder';
import { settings } from './settings';
import { status } from './status';
import { transfer } from './transfer';
import { widget } from './widget';

export const en = {
  account,
  auth,
  calendar,
  common,
  detail,
  form,
  home,
  notifications,
  proof,
  receipt,
  reminder,
  settings,
  status,
  transfer,
  widget,
};
