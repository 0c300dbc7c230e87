-- +goose Up

CREATE INDEX visitors_anonymized ON visitors (anonymized_at) WHERE anonymized_at IS NOT NULL;
