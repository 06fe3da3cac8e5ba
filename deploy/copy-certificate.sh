#!/bin/sh
# Copies Caddy's certificate to INBOUND_TLS_CERT_FILE and INBOUND_TLS_KEY_FILE.
set -eu
host=desk.example.com
source_directory=/var/lib/caddy/.local/share/caddy/certificates
output_directory=/etc/deskhand/tls

# Caddy has one directory per certificate authority, so select the newest file.
certificate=$(ls -t "$source_directory"/*/"$host/$host.crt" | head -n 1)
install -D -g deskhand -m 640 "$certificate" "$output_directory/fullchain.pem"
install -D -g deskhand -m 640 "${certificate%.crt}.key" "$output_directory/privkey.pem"
