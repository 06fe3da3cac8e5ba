export const notice = `<% layout('@layout') %>
<div class="wrap"><div class="card stack notice">
  <span class="disc"><%~ include('@icon', it) %></span>
  <h1><%= it.title %></h1>
  <p><%= it.detail %></p>
  <% if (it.agency) { %><a class="button" href="<%= it.agency.path %>">See open jobs</a><% } %>
</div></div>`;
