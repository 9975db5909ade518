import account from './account.json';
import alerts from './alerts.json';
import api from './api.json';
import backup from './backup.json';
import billing from './billing.json';
import calendar from './calendar.json';
import common from './common.json';
import faraidh from './faraidh.json';
import feed from './feed.json';
import home from './home.json';
import learning from './learning.json';
import library from './library.json';
import location from './location.json';
import mosque from './mosque.json';
import onboarding from './onboarding.json';
import prayer from './prayer.json';
import prayerLog from './prayer-log.json';
import qibla from './qibla.json';
import quran from './quran.json';
import ramadan from './ramadan.json';
import recitation from './recitation.json';
import reminders from './reminders.json';
import settings from './settings.json';
import shop from './shop.json';
import tasbih from './tasbih.json';
import tools from './tools.json';
import wellbeing from './wellbeing.json';
import widgets from './widgets.json';
import zakat from './zakat.json';

export default {
  account,
  alerts,
  api,
  backup,
  billing,
  calendar,
  common,
  faraidh,
  feed,
  home,
  learning,
  library,
  location,
  mosque,
  onboarding,
  prayer,
  prayerLog,
  qibla,
  quran,
  ramadan,
  recitation,
  reminders,
  settings,
  shop,
  tasbih,
  tools,
  wellbeing,
  widgets,
  zakat,
};
