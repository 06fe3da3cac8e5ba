import { stylesheet } from '../stylesheet';

const drawings = {
  pin: 'M12 21s-7-6.3-7-11.5a7 7 0 0 1 14 0C19 14.7 12 21 12 21zM12 7a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2',
  pay: 'M3 6h18v12H3zM12 9.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  firm: 'M3 21h18M5 21V4h10v17M15 10h4v11M9 8h2M9 12h2M9 16h2',
  home: 'M4 11l8-7 8 7v9H4zM10 20v-5h4v5',
  briefcase: 'M3 8h18v12H3zM9 8V4h6v4M3 13h18',
  check: 'M5 13l4 4L19 7',
  back: 'M19 12H5M11 6l-6 6 6 6',
  next: 'M5 12h14M13 6l6 6-6 6',
};

export type IconName = keyof typeof drawings;

const sprites = Object.entries(drawings)
  .map(
    ([name, path]) =>
      `<symbol id="icon-${name}" viewBox="0 0 24 24"><path d="${path}"/></symbol>`,
  )
  .join('');

export const icon =
  '<svg aria-hidden="true"><use href="#icon-<%= it.icon %>"/></svg>';

export const facts = `<ul class="facts">
<% for (const fact of it.facts) { %>
  <li><%~ include('@icon', fact) %><%= fact.text %></li>
<% } %>
</ul>`;

export const layout = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %></title>
<% if (it.listing) { %>
  <link rel="canonical" href="<%= it.listing.url %>">
  <meta name="description" content="<%= it.listing.summary %>">
  <meta property="og:title" content="<%= it.title %>">
  <meta property="og:description" content="<%= it.listing.summary %>">
<% } else { %>
  <meta name="robots" content="noindex">
<% } %>
<link rel="icon" href="<%= it.agency?.logoPath ?? 'data:,' %>">
<style><%~ it.themeCss %>${stylesheet}</style>
</head>
<body<% if (it.embedded) { %> class="embedded"<% } %>>
<svg class="sprites">${sprites}</svg>
<% if (it.agency && !it.embedded) { %>
<header><div class="wrap">
  <a class="agency" href="<%= it.agency.path %>">
    <% if (it.agency.logoPath) { %>
      <img class="logo" src="<%= it.agency.logoPath %>" alt="">
    <% } else { %>
      <span class="initial" aria-hidden="true"><%= it.agency.initial %></span>
    <% } %>
    <%= it.agency.name %>
  </a>
  <% if (it.job) { %>
    <a class="back" href="<%= it.agency.path %>"><%~ include('@icon', { icon: 'back' }) %>All jobs</a>
  <% } %>
</div></header>
<% } %>
<main><%~ it.body %></main>
<% if (it.agency && !it.embedded) { %>
<footer class="wrap soft">
  <%= it.agency.name %>
  <% if (it.agency.privacyUrl) { %> · <a href="<%= it.agency.privacyUrl %>">Privacy notice</a><% } %>
</footer>
<% } %>
</body>
</html>`;
