import auth from './auth.json';
import catalog from './catalog.json';
import chat from './chat.json';
import circles from './circles.json';
import common from './common.json';
import concerns from './concerns.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import exports from './exports.json';
import medications from './medications.json';
import members from './members.json';
import notes from './notes.json';
import notifications from './notifications.json';
import observations from './observations.json';
import person from './person.json';
import photos from './photos.json';
import records from './records.json';
import review from './review.json';
import settings from './settings.json';
import trends from './trends.json';
import voice from './voice.json';

export const en = {
  auth,
  catalog,
  chat,
  circles,
  common,
  concerns,
  dashboard,
  errors,
  exports,
  medications,
  members,
  notes,
  notifications,
  observations,
  person,
  photos,
  records,
  review,
  settings,
  trends,
  voice,
};
