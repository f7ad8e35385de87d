-- Up Migration
CREATE TABLE deliveries (
  key text PRIMARY KEY,
  delivered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX deliveries_delivered_at_index ON deliveries (delivered_at);

-- Down Migration
DROP TABLE deliveries;
