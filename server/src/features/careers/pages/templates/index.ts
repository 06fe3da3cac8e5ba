import { application } from './application';
import { careers } from './careers';
import { job } from './job';
import { facts, icon, layout } from './layout';
import { notice } from './notice';

/** Eta templates: `<%= %>` escapes its value, and `<%~ %>` is only for markup that we made. */
export const templates = {
  layout,
  icon,
  facts,
  careers,
  job,
  application,
  notice,
};
