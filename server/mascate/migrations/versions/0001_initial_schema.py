"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("primary_color", sa.Text(), nullable=False),
        sa.Column("secondary_color", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "pt-BR", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("support_name", sa.Text(), nullable=True),
        sa.Column("support_email", sa.Text(), nullable=True),
        sa.Column("support_phone", sa.Text(), nullable=True),
        sa.Column("last_erp_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stock_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "commercial_policies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("min_order_total", sa.BigInteger(), nullable=False),
        sa.Column("payment_term_ids", postgresql.ARRAY(sa.UUID()), nullable=False),
        sa.Column("tier_discounts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_commercial_policies_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commercial_policies")),
        sa.UniqueConstraint(
            "company_id", "erp_code", name=op.f("uq_commercial_policies_company_id_erp_code")
        ),
    )
    op.create_table(
        "erp_connections",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_settings", sa.Text(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("import_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_import", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_erp_connections_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_erp_connections")),
    )
    op.create_table(
        "erp_submission_attempts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "priceTable",
                "paymentTerm",
                "policy",
                "item",
                "stock",
                "price",
                "customer",
                "openAccount",
                "order",
                "mirrorEmail",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "failure_code",
            sa.Enum(
                "erp_unavailable",
                "erp_timeout",
                "erp_bad_credentials",
                "erp_invalid_response",
                "erp_setup_incomplete",
                "erp_feed_empty",
                "erp_feed_truncated",
                "erp_feed_endless",
                "erp_internal_error",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "first_sent_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_erp_submission_attempts_company_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "entity", "record_id", name=op.f("pk_erp_submission_attempts")
        ),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("specs", sa.JSON(), nullable=False),
        sa.Column("script", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_items_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint("company_id", "erp_code", name=op.f("uq_items_company_id_erp_code")),
    )
    op.create_index(
        op.f("ix_items_company_id_updated_at_id"),
        "items",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_terms",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("installments", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payment_terms_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_terms")),
        sa.UniqueConstraint(
            "company_id", "erp_code", name=op.f("uq_payment_terms_company_id_erp_code")
        ),
    )
    op.create_table(
        "price_tables",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=True),
        sa.Column("valid_to", sa.Date(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_price_tables_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_tables")),
        sa.UniqueConstraint(
            "company_id", "erp_code", name=op.f("uq_price_tables_company_id_erp_code")
        ),
    )
    op.create_table(
        "sync_watermarks",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "priceTable",
                "paymentTerm",
                "policy",
                "item",
                "stock",
                "price",
                "customer",
                "openAccount",
                "order",
                "mirrorEmail",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sync_watermarks_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "entity", name=op.f("pk_sync_watermarks")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("seller", "manager", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("max_discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("allowed_price_table_ids", postgresql.ARRAY(sa.UUID()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "max_discount_pct BETWEEN 0 AND 100", name=op.f("ck_users_max_discount_pct_range")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("company_id", "email", name=op.f("uq_users_company_id_email")),
    )
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("active AND password_hash IS NOT NULL"),
    )
    op.create_table(
        "account_links",
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation", "password_reset", name="linkpurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_account_links_token_hash")),
    )
    op.create_index(op.f("ix_account_links_user_id"), "account_links", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=True),
        sa.Column("erp_revision", sa.Text(), nullable=True),
        sa.Column("erp_version", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("trade_name", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("price_table_id", sa.Uuid(), nullable=True),
        sa.Column("unknown_price_table_code", sa.Text(), nullable=True),
        sa.Column("policy_id", sa.Uuid(), nullable=True),
        sa.Column("credit_limit", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "blocked", name="customerstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("reject_code", sa.Text(), nullable=True),
        sa.Column(
            "reject_params",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_customers_company_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_customers_created_by")),
        sa.ForeignKeyConstraint(
            ["policy_id"], ["commercial_policies.id"], name=op.f("fk_customers_policy_id")
        ),
        sa.ForeignKeyConstraint(
            ["price_table_id"], ["price_tables.id"], name=op.f("fk_customers_price_table_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint(
            "company_id", "erp_code", name=op.f("uq_customers_company_id_erp_code")
        ),
    )
    op.create_index(
        op.f("ix_customers_company_id_tax_id"), "customers", ["company_id", "tax_id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_company_id_updated_at_id"),
        "customers",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("erp_number", sa.Text(), nullable=True),
        sa.Column("erp_total", sa.BigInteger(), nullable=True),
        sa.Column("price_table_id", sa.Uuid(), nullable=True),
        sa.Column("price_table_name", sa.Text(), nullable=True),
        sa.Column("policy_id", sa.Uuid(), nullable=True),
        sa.Column("payment_term_id", sa.Uuid(), nullable=True),
        sa.Column("payment_term_label", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("policy_discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("policy_discount", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "received",
                "invoiced",
                "cancelled",
                "rejected",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_code", sa.Text(), nullable=True),
        sa.Column(
            "reject_params",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("replaces_order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (submitted_at IS NULL)", name=op.f("ck_orders_submitted_at")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_orders_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_company_id_status"),
        "orders",
        ["company_id", "status"],
        unique=False,
        postgresql_where=sa.text("status IN ('submitted', 'received')"),
    )
    op.create_index(
        op.f("ix_orders_company_id_submitted_at"),
        "orders",
        ["company_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_submitted_at"),
        "orders",
        ["customer_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_seller_id_updated_at_id"),
        "orders",
        ["seller_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "prices",
        sa.Column("price_table_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("min_unit_price", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "unit_price >= 0 AND min_unit_price >= 0", name=op.f("ck_prices_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_prices_company_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_prices_item_id")),
        sa.ForeignKeyConstraint(
            ["price_table_id"], ["price_tables.id"], name=op.f("fk_prices_price_table_id")
        ),
        sa.PrimaryKeyConstraint("price_table_id", "item_id", name=op.f("pk_prices")),
    )
    op.create_index(
        op.f("ix_prices_price_table_id_updated_at_item_id"),
        "prices",
        ["price_table_id", "updated_at", "item_id"],
        unique=False,
    )
    op.create_table(
        "push_outcomes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("reject_code", sa.Text(), nullable=True),
        sa.Column(
            "reject_params",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_outcomes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "entry_id", name=op.f("pk_push_outcomes")),
    )
    op.create_table(
        "stocks",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("stock_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("stock_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stocks_company_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stocks_item_id")),
        sa.PrimaryKeyConstraint("item_id", name=op.f("pk_stocks")),
    )
    op.create_index(
        op.f("ix_stocks_company_id_updated_at_item_id"),
        "stocks",
        ["company_id", "updated_at", "item_id"],
        unique=False,
    )
    op.create_table(
        "customer_edits",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "changes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reject_code", sa.Text(), nullable=True),
        sa.Column(
            "reject_params",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_customer_edits_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_customer_edits_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", "author_id", name=op.f("pk_customer_edits")),
    )
    op.create_table(
        "open_accounts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("erp_code", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("document_no", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_open_accounts_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_open_accounts_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_open_accounts")),
        sa.UniqueConstraint(
            "company_id", "erp_code", name=op.f("uq_open_accounts_company_id_erp_code")
        ),
    )
    op.create_index(
        op.f("ix_open_accounts_company_id_updated_at_id"),
        "open_accounts",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_open_accounts_customer_id"), "open_accounts", ["customer_id"], unique=False
    )
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("item_name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("list_unit_price", sa.BigInteger(), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("previous_unit_price", sa.BigInteger(), nullable=True),
        sa.Column("is_price_edited", sa.Boolean(), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("line_total", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.PrimaryKeyConstraint("order_id", "position", name=op.f("pk_order_lines")),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "password_reset",
                "order_mirror",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "pt-BR", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="emailstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure_code",
            sa.Enum(
                "recipient_refused",
                "message_refused",
                "attempts_exhausted",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "(kind = 'order_mirror') = (order_id IS NOT NULL)",
            name=op.f("ck_outgoing_emails_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_outgoing_emails_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_outgoing_emails_order_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outgoing_emails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        "outgoing_emails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_outgoing_emails_user_id_kind_updated_at_id"),
        "outgoing_emails",
        ["user_id", "kind", "updated_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_outgoing_emails_user_id_kind_updated_at_id"), table_name="outgoing_emails"
    )
    op.drop_index(
        op.f("ix_outgoing_emails_next_attempt_at"),
        table_name="outgoing_emails",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("outgoing_emails")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_open_accounts_customer_id"), table_name="open_accounts")
    op.drop_index(op.f("ix_open_accounts_company_id_updated_at_id"), table_name="open_accounts")
    op.drop_table("open_accounts")
    op.drop_table("customer_edits")
    op.drop_index(op.f("ix_stocks_company_id_updated_at_item_id"), table_name="stocks")
    op.drop_table("stocks")
    op.drop_table("push_outcomes")
    op.drop_index(op.f("ix_prices_price_table_id_updated_at_item_id"), table_name="prices")
    op.drop_table("prices")
    op.drop_index(op.f("ix_orders_seller_id_updated_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_customer_id_submitted_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_company_id_submitted_at"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_company_id_status"),
        table_name="orders",
        postgresql_where=sa.text("status IN ('submitted', 'received')"),
    )
    op.drop_table("orders")
    op.drop_index(op.f("ix_customers_company_id_updated_at_id"), table_name="customers")
    op.drop_index(op.f("ix_customers_company_id_tax_id"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_account_links_user_id"), table_name="account_links")
    op.drop_table("account_links")
    op.drop_index(
        op.f("ix_users_email"),
        table_name="users",
        postgresql_where=sa.text("active AND password_hash IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_table("sync_watermarks")
    op.drop_table("price_tables")
    op.drop_table("payment_terms")
    op.drop_index(op.f("ix_items_company_id_updated_at_id"), table_name="items")
    op.drop_table("items")
    op.drop_table("erp_submission_attempts")
    op.drop_table("erp_connections")
    op.drop_table("commercial_policies")
    op.drop_table("companies")
