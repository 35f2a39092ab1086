-- Rows written by release 1.0, at migration 0001. Later releases must open them: do not edit.

INSERT INTO companies (id, name, logo_key, primary_color, secondary_color, currency, time_zone, language, support_name, support_email, support_phone, last_erp_sync_at, stock_checked_at, created_at) VALUES
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'Aurora Foods', NULL, '#007AFF', '#FF9500', 'BRL', 'America/Sao_Paulo', 'en', NULL, NULL, NULL, '2027-01-10 16:53:20.263777+00', '2027-01-10 16:53:19.613848+00', '2027-01-10 16:53:19.405692+00');

INSERT INTO users (id, company_id, email, name, role, password_hash, max_discount_pct, allowed_price_table_ids, active, last_sync_at, created_at) VALUES
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', 'ana@example.com', 'Ana Souza', 'seller', '$bcrypt-sha256$v=2,t=2b,r=4$cvoXsSv5.e8XrfTD6J5j4e$tDuf21iUPkhqG4FSN9G3HQvWAYh8zxS', 5.00, '{70d2c344-7ed5-4381-9f48-2b2f372147f0}', true, NULL, '2027-01-10 16:53:20.402272+00'),
	('d9e5c968-4293-4f6b-9fb1-d58d7b1c6103', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', 'marina@example.com', 'Marina Costa', 'manager', '$bcrypt-sha256$v=2,t=2b,r=4$H2bNvS012qQVGlb80QgSJ.$JUPK6oFso7tpm78ACKUo2nWUKE1wImy', 5.00, '{}', true, NULL, '2027-01-10 16:53:20.420674+00');

INSERT INTO auth_sessions (id, user_id, token_hash, expires_at, created_at) VALUES
	('bdc7719d-3944-4b37-8b20-f692d98e3c50', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '0534e44b03913f18bdac1fa1cb20b7e1fa28bc7feac4b35c3e0328ad4f1fcdfc', '2200-01-01 00:00:00+00', '2027-01-10 16:53:20.44107+00');

INSERT INTO commercial_policies (id, erp_code, name, is_default, min_order_total, payment_term_ids, tier_discounts, company_id, updated_at, is_deleted) VALUES
	('45d832cb-d9c1-4bba-9dc5-fac098d58dda', 'STANDARD', 'Standard', true, 50000, '{e51e8b17-8745-46f1-a3d7-dd3874925a9d}', '[{"pct": "3", "min_total": 100000}, {"pct": "5", "min_total": 200000}]', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.819154+00', false);

INSERT INTO price_tables (id, erp_code, name, valid_from, valid_to, company_id, updated_at, is_deleted) VALUES
	('70d2c344-7ed5-4381-9f48-2b2f372147f0', 'RETAIL', 'Retail', NULL, NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.680115+00', false);

INSERT INTO customers (id, erp_code, erp_revision, erp_version, legal_name, trade_name, tax_id, email, phone, street, number, city, state, postal_code, price_table_id, policy_id, credit_limit, status, created_by, reject_code, reject_params, reject_reason, rejected_at, company_id, updated_at, is_deleted) VALUES
	('0282324e-7f95-4826-8418-18af9472e00c', NULL, NULL, 0, 'Padaria Sol Ltda', NULL, '12ABC34501DE35', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'pending', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', NULL, NULL, NULL, NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:21.01036+00', false),
	('07dc851d-2f9e-442c-990c-d639007cb805', 'C-1', '1', 0, 'Mercado Boa Vista Ltda', NULL, '00123456000149', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '70d2c344-7ed5-4381-9f48-2b2f372147f0', '45d832cb-d9c1-4bba-9dc5-fac098d58dda', 500000, 'active', NULL, NULL, NULL, NULL, NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:21.064077+00', false);

INSERT INTO customer_edits (customer_id, author_id, changes, created_at, reject_code, reject_params, reject_reason, rejected_at) VALUES
	('07dc851d-2f9e-442c-990c-d639007cb805', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '{"city": "Santos"}', '2027-01-10 16:53:21.066205+00', NULL, NULL, NULL, NULL);

INSERT INTO erp_connections (company_id, encrypted_settings, paused_until, import_requested_at, last_import) VALUES
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'gAAAAABrQ7eB5-TV_YbnC2HCxIdRQfDDybt1kmeDjqsUDQil6j7rVUO_9unlrxCa5q7vcjRMdW8RGAcnuQR2GAT9VQz1GtTe8mW5HuAHoHWIB2UWpt3sFmy5iQpu_rGC9VB-IKEcs6-lbGsJPi7eruRKRBDi6h9jUznmyd7sV8uz3wUtLAkVzLzigeYrs8cIKh6rTeswl876q4JQVuJawhZUadJrkd0KAg==', NULL, NULL, '{"feeds": [{"feed": "items", "failureCode": null, "recordCount": 3, "skippedRows": [], "changedCount": 3, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "stock", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "priceTables", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "prices", "failureCode": null, "recordCount": 2, "skippedRows": [], "changedCount": 2, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "paymentTerms", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "policies", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "customers", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}, {"feed": "openAccounts", "failureCode": null, "recordCount": 1, "skippedRows": [], "changedCount": 1, "deletedCount": 0, "skippedCount": 0, "failureDetail": null}], "startedAt": "2027-01-10T16:53:19.441539Z", "finishedAt": "2027-01-10T16:53:20.263777Z", "failureCode": null}');

INSERT INTO items (id, erp_code, name, category, unit, specs, script, photo_keys, company_id, updated_at, is_deleted) VALUES
	('d9595ab5-61f9-43c6-9a05-fc95eb80a5da', '1002', 'Café Torrado 500g', '', 'kg', '{}', '', '{}', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.577847+00', false),
	('c599aae6-7a10-4522-ba6b-79c6bfa61b62', '1003', 'Azeite 500ml', '', 'kg', '{}', '', '{}', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.577847+00', false),
	('151e107b-eb34-429b-b00f-29794ece5585', '1001', 'Açúcar Cristal 5kg', 'Grocery', 'kg', '{"Shelf life": "24 months"}', 'Dissolves quickly and does not clump.', '{7d6a352c8c7bb404e5954943d9d74935.webp}', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:20.202051+00', false);

INSERT INTO open_accounts (id, erp_code, customer_id, document_no, due_date, amount, company_id, updated_at, is_deleted) VALUES
	('b970ed0b-604c-457f-aa01-db704a2d4fb3', 'AR-1', '07dc851d-2f9e-442c-990c-d639007cb805', 'NF 1', '2027-02-10', 25000, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.923696+00', false);

INSERT INTO orders (id, seller_id, customer_id, customer_name, erp_number, erp_total, price_table_id, price_table_name, policy_id, payment_term_id, payment_term_label, notes, subtotal, policy_discount_pct, policy_discount, total, status, reject_code, reject_params, reject_reason, replaces_order_id, created_at, submitted_at, received_at, closed_at, company_id, updated_at, is_deleted) VALUES
	('00000000-0000-4000-8000-000000000001', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '07dc851d-2f9e-442c-990c-d639007cb805', 'Mercado Boa Vista Ltda', '10001', 60000, '70d2c344-7ed5-4381-9f48-2b2f372147f0', 'Retail', '45d832cb-d9c1-4bba-9dc5-fac098d58dda', 'e51e8b17-8745-46f1-a3d7-dd3874925a9d', '30/60 days', '', 60000, 0.00, 0, 60000, 'received', NULL, NULL, NULL, NULL, '2027-03-10 12:00:00+00', '2027-03-10 12:05:00+00', '2027-01-10 16:53:20.658641+00', NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:20.654818+00', false),
	('00000000-0000-4000-8000-000000000002', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '07dc851d-2f9e-442c-990c-d639007cb805', 'Mercado Boa Vista Ltda', NULL, NULL, '70d2c344-7ed5-4381-9f48-2b2f372147f0', 'Retail', '45d832cb-d9c1-4bba-9dc5-fac098d58dda', 'e51e8b17-8745-46f1-a3d7-dd3874925a9d', '30/60 days', '', 70000, 0.00, 0, 70000, 'submitted', NULL, NULL, NULL, NULL, '2027-03-10 12:00:00+00', '2027-03-10 12:05:00+00', NULL, NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:20.689389+00', false),
	('00000000-0000-4000-8000-000000000003', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '07dc851d-2f9e-442c-990c-d639007cb805', 'Mercado Boa Vista Ltda', NULL, NULL, '70d2c344-7ed5-4381-9f48-2b2f372147f0', 'Retail', NULL, 'e51e8b17-8745-46f1-a3d7-dd3874925a9d', NULL, '', 1000, 0.00, 0, 1000, 'rejected', 'below_minimum_order', '{"minOrderTotal": 50000}', NULL, NULL, '2027-03-10 12:00:00+00', '2027-03-10 12:05:00+00', NULL, '2027-01-10 16:53:20.927856+00', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:20.92864+00', false),
	('00000000-0000-4000-8000-000000000004', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '07dc851d-2f9e-442c-990c-d639007cb805', 'Mercado Boa Vista Ltda', NULL, NULL, '70d2c344-7ed5-4381-9f48-2b2f372147f0', 'Retail', NULL, 'e51e8b17-8745-46f1-a3d7-dd3874925a9d', NULL, '', 2500, 0.00, 0, 2500, 'draft', NULL, NULL, NULL, NULL, '2027-03-10 12:00:00+00', NULL, NULL, NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:20.96756+00', false);

INSERT INTO order_lines (order_id, "position", id, item_id, item_code, item_name, unit, quantity, list_unit_price, unit_price, previous_unit_price, is_price_edited, discount_pct, line_total) VALUES
	('00000000-0000-4000-8000-000000000001', 0, 'ac07c806-1337-413d-82ce-3f181453136c', '151e107b-eb34-429b-b00f-29794ece5585', '1001', 'Açúcar Cristal 5kg', 'kg', 60.000, 1000, 1000, NULL, false, 0.00, 60000),
	('00000000-0000-4000-8000-000000000002', 0, 'be4baceb-a93b-4ee2-bce8-17239610e56d', '151e107b-eb34-429b-b00f-29794ece5585', '1001', 'Açúcar Cristal 5kg', 'kg', 70.000, 1000, 1000, NULL, false, 0.00, 70000),
	('00000000-0000-4000-8000-000000000003', 0, 'b1fac7a5-005a-401f-8ec4-ceb1a5682f12', '151e107b-eb34-429b-b00f-29794ece5585', '1001', 'Açúcar Cristal 5kg', 'kg', 1.000, 1000, 1000, NULL, false, 0.00, 1000),
	('00000000-0000-4000-8000-000000000004', 0, '8eb66d9c-b8d3-4537-9230-a9de280b59b8', '151e107b-eb34-429b-b00f-29794ece5585', '1001', 'Açúcar Cristal 5kg', 'kg', 2.500, 1000, 1000, NULL, false, 0.00, 2500);

INSERT INTO outgoing_emails (id, kind, user_id, order_id, recipient, language, status, failure_code, attempt_count, next_attempt_at, created_at, sent_at, company_id, updated_at, is_deleted) VALUES
	('00000000-0000-4000-8000-000000000009', 'order_mirror', 'eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '00000000-0000-4000-8000-000000000001', 'buyer@example.com', 'en', 'queued', NULL, 0, '2027-01-10 16:53:21.134048+00', '2027-01-10 16:53:21.134053+00', NULL, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:21.119409+00', false);

INSERT INTO payment_terms (id, erp_code, label, installments, company_id, updated_at, is_deleted) VALUES
	('e51e8b17-8745-46f1-a3d7-dd3874925a9d', '30-60', '30/60 days', 2, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.764483+00', false);

INSERT INTO prices (price_table_id, item_id, unit_price, min_unit_price, company_id, updated_at, is_deleted) VALUES
	('70d2c344-7ed5-4381-9f48-2b2f372147f0', '151e107b-eb34-429b-b00f-29794ece5585', 1000, 800, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.713905+00', false),
	('70d2c344-7ed5-4381-9f48-2b2f372147f0', 'd9595ab5-61f9-43c6-9a05-fc95eb80a5da', 1250, 1250, 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.713905+00', false);

INSERT INTO push_outcomes (user_id, entry_id, reject_code, reject_params, created_at) VALUES
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '00000000-0000-4000-8000-000000000101', NULL, NULL, '2027-01-10 16:53:20.473209+00'),
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '00000000-0000-4000-8000-000000000102', NULL, NULL, '2027-01-10 16:53:20.671717+00'),
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '00000000-0000-4000-8000-000000000103', 'below_minimum_order', '{"minOrderTotal": 50000}', '2027-01-10 16:53:20.716142+00'),
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '00000000-0000-4000-8000-000000000104', NULL, NULL, '2027-01-10 16:53:20.964503+00'),
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '9f9e708f-2a7e-4580-a6b7-fafa1934b1f1', NULL, NULL, '2027-01-10 16:53:21.007835+00'),
	('eb4f65ed-23ba-46a1-9f29-1eb02ab7aec1', '0de22056-4e32-4eee-a834-ac7a47c0430e', NULL, NULL, '2027-01-10 16:53:21.058427+00');

INSERT INTO stocks (item_id, stock_qty, stock_updated_at, company_id, updated_at, is_deleted) VALUES
	('151e107b-eb34-429b-b00f-29794ece5585', 240.500, '2027-01-10 16:53:19.633068+00', 'b59e70f4-eea4-4d40-9894-d9b64e21cded', '2027-01-10 16:53:19.633068+00', false);

INSERT INTO sync_watermarks (company_id, entity, updated_at) VALUES
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'stock', '2027-01-10 16:53:19.633068+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'priceTable', '2027-01-10 16:53:19.680115+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'price', '2027-01-10 16:53:19.713905+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'paymentTerm', '2027-01-10 16:53:19.764483+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'policy', '2027-01-10 16:53:19.819154+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'openAccount', '2027-01-10 16:53:19.923696+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'item', '2027-01-10 16:53:20.202051+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'order', '2027-01-10 16:53:20.96756+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'customer', '2027-01-10 16:53:21.064077+00'),
	('b59e70f4-eea4-4d40-9894-d9b64e21cded', 'mirrorEmail', '2027-01-10 16:53:21.119409+00');
