create index on memberships (workspace_id, person_id) where needs_approval;
create index on people (workspace_id, name, id) where email is null and not archived;
