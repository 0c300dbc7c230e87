import admin from './admin.json';
import auth from './auth.json';
import checkIn from './checkIn.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import meetings from './meetings.json';
import profile from './profile.json';
import reports from './reports.json';
import rollCall from './rollCall.json';
import rooms from './rooms.json';
import visitors from './visitors.json';
import visits from './visits.json';

export const es = {
  admin,
  auth,
  checkIn,
  common,
  dashboard,
  errors,
  meetings,
  profile,
  reports,
  rollCall,
  rooms,
  visitors,
  visits,
};
