import { maxApplicantMessageLength, maxLineLength } from '@deskhand/core';

const named = (name: string): string =>
  `id="${name}" name="${name}"<% if (it.errors.${name}) { %> aria-invalid="true" aria-describedby="${name}-error"<% } %>`;

const errorOf = (name: string): string =>
  `<% if (it.errors.${name}) { %><p class="error" id="${name}-error"><%= it.errors.${name} %></p><% } %>`;

const field = (name: string, label: string, control: string): string =>
  `<div class="stack field"><label for="${name}">${label}</label>${control}${errorOf(name)}</div>`;

const lineField = (name: string, label: string, attributes: string): string =>
  field(
    name,
    label,
    `<input ${named(name)} ${attributes} maxlength="${maxLineLength}" value="<%= it.typed.${name} ?? '' %>">`,
  );

const optional = '<span class="soft">(optional)</span>';

export const application = `<form id="apply" class="card stack" method="post" action="<%= it.job.path %>#apply" enctype="multipart/form-data">
  <h2>Apply for this job</h2>
  <% if (Object.keys(it.errors).length > 0) { %>
    <p class="banner" role="alert"><strong>Not sent yet.</strong> Check what is marked below, and attach your resume again.</p>
  <% } %>
  <div class="pair">
    ${lineField('firstName', 'First name', 'autocomplete="given-name" required')}
    ${lineField('lastName', 'Last name', 'autocomplete="family-name"')}
  </div>
  ${lineField('email', 'Email', 'type="email" autocomplete="email" required')}
  ${lineField('phone', `Phone ${optional}`, 'type="tel" autocomplete="tel"')}
  ${field(
    'file',
    'Resume <span class="soft">(PDF or Word, up to 10 MB)</span>',
    `<input ${named('file')} type="file" accept=".pdf,.docx,.doc" required>`,
  )}
  ${field(
    'message',
    `Message ${optional}`,
    `<textarea ${named('message')} rows="3" maxlength="${maxApplicantMessageLength}"><%= it.typed.message ?? '' %></textarea>`,
  )}
  <div class="stack field">
    <label class="consent">
      <input ${named('consent')} type="checkbox" value="yes" required<% if (it.typed.consent) { %> checked<% } %>>
      <span><%= it.consent %> <% if (it.agency.privacyUrl) { %><a href="<%= it.agency.privacyUrl %>" target="_blank">Privacy notice</a><% } %></span>
    </label>
    ${errorOf('consent')}
  </div>
  <button class="button">Send application</button>
  <% if (it.byEmail) { %>
    <p class="soft">Or email your resume to <a href="<%= it.byEmail.link %>"><%= it.byEmail.address %></a> with <%= it.job.reference %> in the subject.</p>
  <% } %>
</form>`;
