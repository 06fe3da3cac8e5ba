import activity from './activity.json';
import agency from './agency.json';
import auth from './auth.json';
import bulk from './bulk.json';
import candidates from './candidates.json';
import clients from './clients.json';
import common from './common.json';
import contacts from './contacts.json';
import deleted from './deleted.json';
import feeds from './feeds.json';
import files from './files.json';
import imports from './imports.json';
import inbox from './inbox.json';
import interviews from './interviews.json';
import jobs from './jobs.json';
import mail from './mail.json';
import mailbox from './mailbox.json';
import merge from './merge.json';
import more from './more.json';
import notes from './notes.json';
import notifications from './notifications.json';
import pipeline from './pipeline.json';
import privacy from './privacy.json';
import profile from './profile.json';
import records from './records.json';
import resumes from './resumes.json';
import search from './search.json';
import shortlists from './shortlists.json';
import stages from './stages.json';
import sync from './sync.json';
import tabs from './tabs.json';
import team from './team.json';
import templates from './templates.json';
import timeline from './timeline.json';
import triggers from './triggers.json';

export const en = {
  activity,
  agency,
  auth,
  bulk,
  candidates,
  clients,
  common,
  contacts,
  deleted,
  feeds,
  files,
  imports,
  inbox,
  interviews,
  jobs,
  mail,
  mailbox,
  merge,
  more,
  notes,
  notifications,
  pipeline,
  privacy,
  profile,
  records,
  resumes,
  search,
  shortlists,
  stages,
  sync,
  tabs,
  team,
  templates,
  timeline,
  triggers,
};
