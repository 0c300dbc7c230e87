-- +goose Up

-- mail_deliveries, mail_invitations and mail_digests have no grant: only the owner reads them.
ALTER TABLE mail_invitations ADD FOREIGN KEY (booking_id) REFERENCES bookings;
