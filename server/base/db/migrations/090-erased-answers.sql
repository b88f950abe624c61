-- Release 0.1.0 kept the answers about a record that was deleted.
update "idempotencyKeys" set answer = null
where ("accountId", key) in (
  select kept."accountId", kept.key
  from audit
  join "idempotencyKeys" as kept on kept."accountId" = audit."accountId"
  where audit.action = 'DELETE /patients/:id'
    and cast(kept.answer as varchar) like '%"' || audit."patientId" || '"%'
);
