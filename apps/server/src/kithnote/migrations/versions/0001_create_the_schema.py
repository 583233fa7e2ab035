"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "unit_system",
            sa.Enum("us", "metric", name="unitsystem", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "glucose_unit",
            sa.Enum("mg/dL", "mmol/L", name="glucoseunit", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notify_concerns", sa.Boolean(), nullable=False),
        sa.Column("notify_entries", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash", name=op.f("uq_auth_sessions_previous_refresh_token_hash")
        ),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "circles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_role",
            sa.Enum("owner", "contributor", "viewer", name="role", native_enum=False, length=40),
            sa.Computed("'owner'", persisted=True),
            nullable=False,
        ),
        sa.Column("person_name", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("baseline_notes", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("vital_ranges", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("care_contacts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_circles_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circles")),
    )
    op.create_index(op.f("ix_circles_owner_id"), "circles", ["owner_id"], unique=False)
    op.create_table(
        "allergies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("reaction", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_allergies_circle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allergies")),
    )
    op.create_index(op.f("ix_allergies_circle_id"), "allergies", ["circle_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("user", "assistant", name="sender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "input_mode",
            sa.Enum("text", "voice", name="inputmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "sync_state",
            sa.Enum("queued", "sent", "failed", name="syncstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "review_status",
            sa.Enum(
                "open", "saved", "discarded", name="reviewstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("draft_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("captured_count", sa.Integer(), nullable=False),
        sa.Column("is_fully_captured", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("emergency_kind", sa.Text(), nullable=True),
        sa.Column("asked_item_code", sa.Text(), nullable=True),
        sa.Column("cited_observation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("links", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_chat_messages_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_chat_messages_circle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["chat_messages.id"],
            name=op.f("fk_chat_messages_reply_to_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("reply_to_id", name=op.f("uq_chat_messages_reply_to_id")),
    )
    op.create_index(
        op.f("ix_chat_messages_author_id"), "chat_messages", ["author_id"], unique=False
    )
    op.create_index(
        "ix_chat_messages_awaiting_review",
        "chat_messages",
        ["circle_id", "author_id"],
        unique=False,
        postgresql_where=sa.text(
            "review_status = 'open' AND (draft_ids <> '{}' OR sync_state = 'failed')"
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_circle_id_sent_at_id"),
        "chat_messages",
        ["circle_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_messages_next_attempt_at"),
        "chat_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "contributor", "viewer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sensitive_access", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "revoked",
                "expired",
                name="invitestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("accepted_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role <> 'owner'", name=op.f("ck_invites_role_is_not_owner")),
        sa.ForeignKeyConstraint(
            ["accepted_by"], ["users.id"], name=op.f("fk_invites_accepted_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_invites_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_accepted_by"), "invites", ["accepted_by"], unique=False)
    op.create_index(op.f("ix_invites_circle_id"), "invites", ["circle_id"], unique=False)
    op.create_index(op.f("ix_invites_created_by"), "invites", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_invites_expires_at"),
        "invites",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "medications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("daily_times", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("stop_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_medications_circle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medications")),
    )
    op.create_index(op.f("ix_medications_circle_id"), "medications", ["circle_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "contributor", "viewer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sensitive_access", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "role <> 'owner' OR sensitive_access",
            name=op.f("ck_memberships_owner_has_sensitive_access"),
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_memberships_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("circle_id", "user_id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "circle_id", "user_id", "role", name=op.f("uq_memberships_circle_id_user_id_role")
        ),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_index(
        "uq_memberships_owner",
        "memberships",
        ["circle_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_outgoing_mails_circle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "activity_cursors",
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("seen_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id", "user_id"],
            ["memberships.circle_id", "memberships.user_id"],
            name=op.f("fk_activity_cursors_circle_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("circle_id", "user_id", name=op.f("pk_activity_cursors")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "concern",
                "observation",
                "note",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("observation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_notifications_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["circle_id", "user_id"],
            ["memberships.circle_id", "memberships.user_id"],
            name=op.f("fk_notifications_circle_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_author_id"), "notifications", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"), "notifications", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "observations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_text", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "physical",
                "nutrition",
                "activity",
                "mood",
                "incident",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("value_number", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("canonical_value", sa.Numeric(), nullable=True),
        sa.Column("value_text", sa.Text(), nullable=True),
        sa.Column(
            "adl_level",
            sa.Enum(
                "independent",
                "supervision",
                "limited",
                "extensive",
                "total",
                name="adllevel",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "severity",
            sa.Enum(
                "none", "mild", "moderate", "severe", name="severity", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("medication_id", sa.Uuid(), nullable=True),
        sa.Column("medication_name", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "saved", "deleted", name="observationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_observations_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_observations_circle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["medication_id"], ["medications.id"], name=op.f("fk_observations_medication_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_message_id"],
            ["chat_messages.id"],
            name=op.f("fk_observations_source_message_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_observations")),
    )
    op.create_index(op.f("ix_observations_author_id"), "observations", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_observations_circle_id_category_observed_at_id"),
        "observations",
        ["circle_id", "category", "observed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_observations_circle_id_item_code_observed_at"),
        "observations",
        ["circle_id", "item_code", "observed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_observations_circle_id_observed_at_id"),
        "observations",
        ["circle_id", "observed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_observations_medication_id_item_code_observed_at"),
        "observations",
        ["medication_id", "item_code", "observed_at"],
        unique=False,
        postgresql_where=sa.text("medication_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_observations_source_message_id"),
        "observations",
        ["source_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_observations_status_updated_at"),
        "observations",
        ["status", "updated_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'saved'"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("observation_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["observation_id"],
            ["observations.id"],
            name=op.f("fk_attachments_observation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_observation_id"), "attachments", ["observation_id"], unique=False
    )
    op.create_table(
        "concerns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("observation_id", sa.Uuid(), nullable=False),
        sa.Column("observation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "rule",
            sa.Enum(
                "glucose",
                "vital_out_of_range",
                "red_flag_symptom",
                "confusion",
                "heart_failure_symptom",
                "fever_with_cancer",
                "wound_with_diabetes",
                "incident",
                "severe_symptom",
                "weight_gain",
                "adl_decline",
                "repeated_falls",
                name="concernrule",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "physical",
                "nutrition",
                "activity",
                "mood",
                "incident",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "none", "mild", "moderate", "severe", name="severity", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "acknowledged",
                "resolved",
                name="concernstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column(
            "resolution_reason",
            sa.Enum(
                "evidence_deleted",
                "evidence_changed",
                name="resolutionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"],
            ["users.id"],
            name=op.f("fk_concerns_acknowledged_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_concerns_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_concerns_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["observation_id"],
            ["observations.id"],
            name=op.f("fk_concerns_observation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"],
            ["users.id"],
            name=op.f("fk_concerns_resolved_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["users.id"],
            name=op.f("fk_concerns_updated_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_concerns")),
    )
    op.create_index(
        op.f("ix_concerns_acknowledged_by_id"), "concerns", ["acknowledged_by_id"], unique=False
    )
    op.create_index(op.f("ix_concerns_author_id"), "concerns", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_concerns_circle_id_observed_at_id"),
        "concerns",
        ["circle_id", "observed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_concerns_circle_id_status"), "concerns", ["circle_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_concerns_circle_id_updated_at"),
        "concerns",
        ["circle_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_concerns_observation_id"), "concerns", ["observation_id"], unique=False
    )
    op.create_index(
        op.f("ix_concerns_observation_ids"),
        "concerns",
        ["observation_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_concerns_resolved_by_id"), "concerns", ["resolved_by_id"], unique=False
    )
    op.create_index(op.f("ix_concerns_updated_by_id"), "concerns", ["updated_by_id"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("observation_id", sa.Uuid(), nullable=False),
        sa.Column("concern_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_notes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_notes_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["concern_id"], ["concerns.id"], name=op.f("fk_notes_concern_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["observation_id"],
            ["observations.id"],
            name=op.f("fk_notes_observation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_author_id"), "notes", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_notes_circle_id_created_at"), "notes", ["circle_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_notes_concern_id"), "notes", ["concern_id"], unique=False)
    op.create_index(op.f("ix_notes_observation_id"), "notes", ["observation_id"], unique=False)
    op.create_table(
        "stored_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_stored_images_attachment_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_images")),
        sa.UniqueConstraint("attachment_id", name=op.f("uq_stored_images_attachment_id")),
    )
    op.create_foreign_key(
        "fk_circles_owner_membership",
        "circles",
        "memberships",
        ["id", "owner_id", "owner_role"],
        ["circle_id", "user_id", "role"],
        deferrable=True,
        initially="DEFERRED",
    )


def downgrade() -> None:
    op.drop_constraint("fk_circles_owner_membership", "circles")
    op.drop_table("stored_images")
    op.drop_index(op.f("ix_notes_observation_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_concern_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_circle_id_created_at"), table_name="notes")
    op.drop_index(op.f("ix_notes_author_id"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_concerns_updated_by_id"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_resolved_by_id"), table_name="concerns")
    op.drop_index(
        op.f("ix_concerns_observation_ids"),
        table_name="concerns",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_concerns_observation_id"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_circle_id_updated_at"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_circle_id_status"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_circle_id_observed_at_id"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_author_id"), table_name="concerns")
    op.drop_index(op.f("ix_concerns_acknowledged_by_id"), table_name="concerns")
    op.drop_table("concerns")
    op.drop_index(op.f("ix_attachments_observation_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(
        op.f("ix_observations_status_updated_at"),
        table_name="observations",
        postgresql_where=sa.text("status <> 'saved'"),
    )
    op.drop_index(op.f("ix_observations_source_message_id"), table_name="observations")
    op.drop_index(
        op.f("ix_observations_medication_id_item_code_observed_at"),
        table_name="observations",
        postgresql_where=sa.text("medication_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_observations_circle_id_observed_at_id"), table_name="observations")
    op.drop_index(
        op.f("ix_observations_circle_id_item_code_observed_at"), table_name="observations"
    )
    op.drop_index(
        op.f("ix_observations_circle_id_category_observed_at_id"), table_name="observations"
    )
    op.drop_index(op.f("ix_observations_author_id"), table_name="observations")
    op.drop_table("observations")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_next_attempt_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_author_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("activity_cursors")
    op.drop_index(op.f("ix_outgoing_mails_next_attempt_at"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_index(
        "uq_memberships_owner", table_name="memberships", postgresql_where=sa.text("role = 'owner'")
    )
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_medications_circle_id"), table_name="medications")
    op.drop_table("medications")
    op.drop_index(
        op.f("ix_invites_expires_at"),
        table_name="invites",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_invites_created_by"), table_name="invites")
    op.drop_index(op.f("ix_invites_circle_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_accepted_by"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(
        op.f("ix_chat_messages_next_attempt_at"),
        table_name="chat_messages",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_chat_messages_circle_id_sent_at_id"), table_name="chat_messages")
    op.drop_index(
        "ix_chat_messages_awaiting_review",
        table_name="chat_messages",
        postgresql_where=sa.text(
            "review_status = 'open' AND (draft_ids <> '{}' OR sync_state = 'failed')"
        ),
    )
    op.drop_index(op.f("ix_chat_messages_author_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_allergies_circle_id"), table_name="allergies")
    op.drop_table("allergies")
    op.drop_index(op.f("ix_circles_owner_id"), table_name="circles")
    op.drop_table("circles")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
