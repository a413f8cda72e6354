"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_expires_at"), "email_codes", ["expires_at"], unique=False)
    op.create_table(
        "pending_media_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_media_deletions")),
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("office_code", sa.Text(), nullable=False),
        sa.Column("school_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("english_name", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_bigrams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "bell_schedule",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint(
            "office_code", "school_code", name=op.f("uq_schools_office_code_school_code")
        ),
    )
    op.create_index(
        op.f("ix_schools_search_bigrams"),
        "schools",
        ["search_bigrams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "calendar_events",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_calendar_events_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "school_id", "date", "grade", "name", "kind", name=op.f("pk_calendar_events")
        ),
    )
    op.create_table(
        "class_lessons",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("class_name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.Column("period", sa.SmallInteger(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("exam_name", sa.Text(), nullable=True),
        sa.Column("is_make_up", sa.Boolean(), nullable=False),
        sa.Column(
            "academic_year",
            sa.SmallInteger(),
            sa.Computed("date_part('year', date - interval '2 months')", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_class_lessons_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "school_id",
            "grade",
            "class_name",
            "date",
            "department",
            "period",
            "source",
            "subject",
            name=op.f("pk_class_lessons"),
        ),
    )
    op.create_table(
        "day_statuses",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("class_name", sa.Text(), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column(
            "periods", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("cancelled", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_day_statuses_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "school_id",
            "date",
            "grade",
            "class_name",
            "department",
            "kind",
            name=op.f("pk_day_statuses"),
        ),
    )
    op.create_table(
        "meals",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("kcal", sa.Double(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_meals_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "date", "type", "source", name=op.f("pk_meals")),
    )
    op.create_table(
        "school_classes",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("academic_year", sa.SmallInteger(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("class_name", sa.Text(), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_school_classes_school_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "school_id",
            "academic_year",
            "grade",
            "class_name",
            "department",
            name=op.f("pk_school_classes"),
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "role",
            sa.Enum("student", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "account_type",
            sa.Enum("personal", "school", name="accounttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("ko", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("onboarding_completed", sa.Boolean(), nullable=False),
        sa.Column("login_id", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("last_sign_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("academic_year", sa.Integer(), nullable=True),
        sa.Column("grade", sa.Integer(), nullable=True),
        sa.Column("class_name", sa.Text(), nullable=True),
        sa.Column("department", sa.Text(), nullable=True),
        sa.Column("student_number", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "account_type <> 'personal' OR (email IS NOT NULL AND role = 'student')",
            name=op.f("ck_users_personal_account"),
        ),
        sa.CheckConstraint(
            "account_type <> 'school' OR (login_id IS NOT NULL AND school_id IS NOT NULL)",
            name=op.f("ck_users_school_account"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_users_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("login_id", name=op.f("uq_users_login_id")),
    )
    op.create_index(
        op.f("ix_users_school_id_grade_class_name"),
        "users",
        ["school_id", "grade", "class_name"],
        unique=False,
    )
    op.create_table(
        "account_log_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "updated",
                "password_reset",
                "deactivated",
                "reactivated",
                name="accountaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["users.id"],
            name=op.f("fk_account_log_entries_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_account_log_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_log_entries")),
    )
    op.create_index(
        op.f("ix_account_log_entries_actor_id"), "account_log_entries", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_account_log_entries_user_id"), "account_log_entries", ["user_id"], unique=False
    )
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("audience", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_assessments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_assessments_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
    )
    op.create_index(op.f("ix_assessments_author_id"), "assessments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_assessments_school_id_due_at"),
        "assessments",
        ["school_id", "due_at"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("audience", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_clubs_positive_capacity")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_clubs_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_clubs_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_index(op.f("ix_clubs_author_id"), "clubs", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_clubs_school_id_deadline"), "clubs", ["school_id", "deadline"], unique=False
    )
    op.create_table(
        "electives",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_electives_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_electives")),
    )
    op.create_table(
        "exams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exams_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exams")),
    )
    op.create_index(
        op.f("ix_exams_user_id_end_date"), "exams", ["user_id", "end_date"], unique=False
    )
    op.create_table(
        "focus_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_min", sa.Integer(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_focus_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_focus_sessions")),
    )
    op.create_index(
        op.f("ix_focus_sessions_user_id_start_id"),
        "focus_sessions",
        ["user_id", "start", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=True),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("audience", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_notices_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_notices_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_author_id"), "notices", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_notices_school_id_is_pinned_posted_at_id"),
        "notices",
        ["school_id", "is_pinned", "posted_at", "id"],
        unique=False,
    )
    op.create_table(
        "personal_cancellations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("period", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_personal_cancellations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "date", "period", name=op.f("pk_personal_cancellations")
        ),
    )
    op.create_table(
        "personal_day_statuses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column(
            "periods", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_personal_day_statuses_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_personal_day_statuses")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_rate_limit_counters_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rate_limit_counters_user_id"), "rate_limit_counters", ["user_id"], unique=False
    )
    op.create_table(
        "standard_stats",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("standard_code", sa.Text(), nullable=False),
        sa.Column("correct", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("is_weak", sa.Boolean(), nullable=False),
        sa.Column("sort_rank", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_standard_stats_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "standard_code", name=op.f("pk_standard_stats")),
    )
    op.create_index(
        op.f("ix_standard_stats_user_id_sort_rank_standard_code"),
        "standard_stats",
        ["user_id", "sort_rank", "standard_code"],
        unique=False,
    )
    op.create_index(
        "ix_standard_stats_weak",
        "standard_stats",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_weak"),
    )
    op.create_table(
        "standards",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("statement", sa.Text(), nullable=False),
        sa.Column("course", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("edition", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(user_id IS NULL) = (edition IS NOT NULL)",
            name=op.f("ck_standards_topic_or_catalogue"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_standards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_standards")),
    )
    op.create_index(op.f("ix_standards_user_id"), "standards", ["user_id"], unique=False)
    op.create_table(
        "timetable_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "bell_schedule",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("enrollment_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_timetable_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_timetable_settings")),
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "pdf", name="uploadkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "processing",
                "done",
                "failed",
                name="uploadstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "reading", "writing", "finished", name="uploadstage", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("read_page_count", sa.Integer(), nullable=False),
        sa.Column("written_page_count", sa.Integer(), nullable=False),
        sa.Column("skipped_pages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "error",
            sa.Enum(
                "ai_unavailable",
                "ai_invalid_output",
                "ai_refused",
                "file_damaged",
                "no_readable_pages",
                "processing_failed",
                name="uploadfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "outline", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("job_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_lease_id", sa.Uuid(), nullable=True),
        sa.Column("job_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_uploads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_job_due_at"), "uploads", ["job_due_at"], unique=False)
    op.create_index(op.f("ix_uploads_user_id"), "uploads", ["user_id"], unique=False)
    op.create_table(
        "user_allergies",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("allergen_codes", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_allergies_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_user_allergies")),
    )
    op.create_table(
        "club_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_applications_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_club_applications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_applications")),
        sa.UniqueConstraint(
            "club_id", "user_id", name=op.f("uq_club_applications_club_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_club_applications_club_id_status"),
        "club_applications",
        ["club_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_club_applications_user_id"), "club_applications", ["user_id"], unique=False
    )
    op.create_table(
        "exam_subjects",
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("units", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_id"], ["exams.id"], name=op.f("fk_exam_subjects_exam_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("exam_id", "subject", name=op.f("pk_exam_subjects")),
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("source_note_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column(
            "unit_sort_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(regexp_replace(unit, '(\\d+)', '000\\1', 'g'), '0*(\\d{4})', '\\1', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("shared_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_note_id"],
            ["notes.id"],
            name=op.f("fk_notes_source_note_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_notes_upload_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
        sa.UniqueConstraint("shared_token", name=op.f("uq_notes_shared_token")),
        sa.UniqueConstraint(
            "source_note_id", "user_id", name=op.f("uq_notes_source_note_id_user_id")
        ),
    )
    op.create_index(
        "ix_notes_library",
        "notes",
        ["user_id", "subject", "unit_sort_key", "unit", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_notes_upload_id"), "notes", ["upload_id"], unique=False)
    op.create_table(
        "notice_reads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_reads_notice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notice_reads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "notice_id", name=op.f("pk_notice_reads")),
    )
    op.create_index(op.f("ix_notice_reads_notice_id"), "notice_reads", ["notice_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("late", sa.Boolean(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("commented_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_submissions_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_submissions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "assessment_id", "user_id", name=op.f("uq_submissions_assessment_id_user_id")
        ),
    )
    op.create_index(op.f("ix_submissions_user_id"), "submissions", ["user_id"], unique=False)
    op.create_table(
        "timetable_overrides",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.SmallInteger(), nullable=False),
        sa.Column("period", sa.SmallInteger(), nullable=False),
        sa.Column("elective_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("room", sa.Text(), nullable=True),
        sa.Column("memo", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "elective_id"],
            ["electives.user_id", "electives.id"],
            name="fk_timetable_overrides_elective",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_timetable_overrides_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "weekday", "period", name=op.f("pk_timetable_overrides")
        ),
    )
    op.create_table(
        "upload_batches",
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("first_page", sa.Integer(), nullable=False),
        sa.Column("page_numbers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("output", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_upload_batches_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("upload_id", "first_page", name=op.f("pk_upload_batches")),
    )
    op.create_table(
        "upload_pages",
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("file_index", sa.Integer(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_upload_pages_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("upload_id", "number", name=op.f("pk_upload_pages")),
    )
    op.create_table(
        "note_search_documents",
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("keys", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"],
            ["notes.id"],
            name=op.f("fk_note_search_documents_note_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("note_id", name=op.f("pk_note_search_documents")),
    )
    op.create_index(
        "ix_note_search_documents_keys",
        "note_search_documents",
        ["keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "quizzes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("note", "weak", "retry", "exam", name="quizkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("exam_note_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("standard_codes", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("requested_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preparing", "ready", "failed", name="quizstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "note_too_short", "ai_unavailable", name="quizerror", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_lease_id", sa.Uuid(), nullable=True),
        sa.Column("job_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_quizzes_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quizzes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
    )
    op.create_index(op.f("ix_quizzes_job_due_at"), "quizzes", ["job_due_at"], unique=False)
    op.create_index(op.f("ix_quizzes_note_id"), "quizzes", ["note_id"], unique=False)
    op.create_index(
        op.f("ix_quizzes_user_id_started_at"), "quizzes", ["user_id", "started_at"], unique=False
    )
    op.create_table(
        "sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("heading", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("tables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("flow", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("exam_points", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("standard_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("source_pages", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_sections_note_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
        sa.UniqueConstraint("note_id", "position", name=op.f("uq_sections_note_id_position")),
    )
    op.create_table(
        "submission_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_files_submission_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submission_files")),
    )
    op.create_index(
        op.f("ix_submission_files_submission_id"),
        "submission_files",
        ["submission_id"],
        unique=False,
    )
    op.create_table(
        "bookmarks",
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_bookmarks_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["sections.id"],
            name=op.f("fk_bookmarks_section_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("section_id", name=op.f("pk_bookmarks")),
    )
    op.create_index(op.f("ix_bookmarks_note_id"), "bookmarks", ["note_id"], unique=False)
    op.create_index("ix_bookmarks_recent", "bookmarks", ["user_id", "created_at"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("standard_code", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("mcq", "short", name="questiontype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stem", sa.Text(), nullable=False),
        sa.Column("choices", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "retired", "voided", name="questionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "report_reason",
            sa.Enum(
                "wrongKey",
                "unclear",
                "notInNote",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_questions_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["sections.id"],
            name=op.f("fk_questions_section_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(op.f("ix_questions_note_id"), "questions", ["note_id"], unique=False)
    op.create_index(op.f("ix_questions_section_id"), "questions", ["section_id"], unique=False)
    op.create_index(
        op.f("ix_questions_user_id_standard_code"),
        "questions",
        ["user_id", "standard_code"],
        unique=False,
    )
    op.create_table(
        "read_positions",
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("offset", sa.Double(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_read_positions_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["sections.id"],
            name=op.f("fk_read_positions_section_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_positions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("note_id", name=op.f("pk_read_positions")),
    )
    op.create_index(
        "ix_read_positions_recent", "read_positions", ["user_id", "read_at"], unique=False
    )
    op.create_index(
        op.f("ix_read_positions_section_id"), "read_positions", ["section_id"], unique=False
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("quiz_id", sa.Uuid(), nullable=True),
        sa.Column("review_date", sa.Date(), nullable=True),
        sa.Column("is_notebook_retry", sa.Boolean(), nullable=False),
        sa.Column("response", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "correct", "wrong", "pending", name="attemptresult", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("job_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_lease_id", sa.Uuid(), nullable=True),
        sa.Column("job_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_attempts_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_attempts_quiz_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint("quiz_id", "question_id", name=op.f("uq_attempts_quiz_id_question_id")),
        sa.UniqueConstraint(
            "user_id",
            "review_date",
            "question_id",
            name=op.f("uq_attempts_user_id_review_date_question_id"),
        ),
    )
    op.create_index(op.f("ix_attempts_job_due_at"), "attempts", ["job_due_at"], unique=False)
    op.create_index(op.f("ix_attempts_question_id"), "attempts", ["question_id"], unique=False)
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("quote", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("last_message_text", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_chat_threads_note_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_chat_threads_question_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
    )
    op.create_index(op.f("ix_chat_threads_note_id"), "chat_threads", ["note_id"], unique=False)
    op.create_index(
        op.f("ix_chat_threads_question_id"), "chat_threads", ["question_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_threads_user_id_updated_at_id"),
        "chat_threads",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "quiz_questions",
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_quiz_questions_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_questions_quiz_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quiz_id", "question_id", name=op.f("pk_quiz_questions")),
    )
    op.create_index(
        op.f("ix_quiz_questions_question_id"), "quiz_questions", ["question_id"], unique=False
    )
    op.create_table(
        "review_cards",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("standard_code", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("last_answer_date", sa.Date(), nullable=False),
        sa.Column("last_review_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_review_cards_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_review_cards_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("question_id", name=op.f("pk_review_cards")),
    )
    op.create_index(op.f("ix_review_cards_note_id"), "review_cards", ["note_id"], unique=False)
    op.create_index(
        op.f("ix_review_cards_user_id_due_date_question_id"),
        "review_cards",
        ["user_id", "due_date", "question_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_review_cards_user_id_standard_code_due_date"),
        "review_cards",
        ["user_id", "standard_code", "due_date"],
        unique=False,
    )
    op.create_table(
        "wrong_items",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "mastered", name="wrongitemstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("miss_count", sa.Integer(), nullable=False),
        sa.Column("correct_streak", sa.Integer(), nullable=False),
        sa.Column("last_response", sa.Text(), nullable=False),
        sa.Column("last_missed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "marked_status",
            sa.Enum("open", "mastered", name="wrongitemstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("marked_after_sequence_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_wrong_items_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_wrong_items_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wrong_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("question_id", name=op.f("pk_wrong_items")),
    )
    op.create_index(op.f("ix_wrong_items_note_id"), "wrong_items", ["note_id"], unique=False)
    op.create_index(
        op.f("ix_wrong_items_user_id_last_missed_at_question_id"),
        "wrong_items",
        ["user_id", "last_missed_at", "question_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wrong_items_user_id_status_note_id"),
        "wrong_items",
        ["user_id", "status", "note_id"],
        unique=False,
    )
    op.create_table(
        "chat_problems",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("statement", sa.Text(), nullable=False),
        sa.Column("given_text", sa.Text(), nullable=False),
        sa.Column("answers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hint_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_problems_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_problems")),
    )
    op.create_index(
        op.f("ix_chat_problems_thread_id"), "chat_problems", ["thread_id"], unique=False
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "tutor", name="messagerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("problem_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "hint",
                "answer",
                "explanation",
                "support",
                name="replykind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("hint_number", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["problem_id"],
            ["chat_problems.id"],
            name=op.f("fk_chat_messages_problem_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["chat_messages.id"],
            name=op.f("fk_chat_messages_reply_to_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("reply_to_id", name=op.f("uq_chat_messages_reply_to_id")),
    )
    op.create_index(
        op.f("ix_chat_messages_problem_id"), "chat_messages", ["problem_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_thread_id_sequence_number"),
        "chat_messages",
        ["thread_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_chat_messages_thread_id_sequence_number"), table_name="chat_messages")
    op.drop_index(op.f("ix_chat_messages_problem_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_chat_problems_thread_id"), table_name="chat_problems")
    op.drop_table("chat_problems")
    op.drop_index(op.f("ix_wrong_items_user_id_status_note_id"), table_name="wrong_items")
    op.drop_index(
        op.f("ix_wrong_items_user_id_last_missed_at_question_id"), table_name="wrong_items"
    )
    op.drop_index(op.f("ix_wrong_items_note_id"), table_name="wrong_items")
    op.drop_table("wrong_items")
    op.drop_index(op.f("ix_review_cards_user_id_standard_code_due_date"), table_name="review_cards")
    op.drop_index(op.f("ix_review_cards_user_id_due_date_question_id"), table_name="review_cards")
    op.drop_index(op.f("ix_review_cards_note_id"), table_name="review_cards")
    op.drop_table("review_cards")
    op.drop_index(op.f("ix_quiz_questions_question_id"), table_name="quiz_questions")
    op.drop_table("quiz_questions")
    op.drop_index(op.f("ix_chat_threads_user_id_updated_at_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_question_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_note_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_index(op.f("ix_attempts_question_id"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_job_due_at"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_index(op.f("ix_read_positions_section_id"), table_name="read_positions")
    op.drop_index("ix_read_positions_recent", table_name="read_positions")
    op.drop_table("read_positions")
    op.drop_index(op.f("ix_questions_user_id_standard_code"), table_name="questions")
    op.drop_index(op.f("ix_questions_section_id"), table_name="questions")
    op.drop_index(op.f("ix_questions_note_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index("ix_bookmarks_recent", table_name="bookmarks")
    op.drop_index(op.f("ix_bookmarks_note_id"), table_name="bookmarks")
    op.drop_table("bookmarks")
    op.drop_index(op.f("ix_submission_files_submission_id"), table_name="submission_files")
    op.drop_table("submission_files")
    op.drop_table("sections")
    op.drop_index(op.f("ix_quizzes_user_id_started_at"), table_name="quizzes")
    op.drop_index(op.f("ix_quizzes_note_id"), table_name="quizzes")
    op.drop_index(op.f("ix_quizzes_job_due_at"), table_name="quizzes")
    op.drop_table("quizzes")
    op.drop_index(
        "ix_note_search_documents_keys",
        table_name="note_search_documents",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("note_search_documents")
    op.drop_table("upload_pages")
    op.drop_table("upload_batches")
    op.drop_table("timetable_overrides")
    op.drop_index(op.f("ix_submissions_user_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_index(op.f("ix_notice_reads_notice_id"), table_name="notice_reads")
    op.drop_table("notice_reads")
    op.drop_index(op.f("ix_notes_upload_id"), table_name="notes")
    op.drop_index("ix_notes_library", table_name="notes")
    op.drop_table("notes")
    op.drop_table("exam_subjects")
    op.drop_index(op.f("ix_club_applications_user_id"), table_name="club_applications")
    op.drop_index(op.f("ix_club_applications_club_id_status"), table_name="club_applications")
    op.drop_table("club_applications")
    op.drop_table("user_allergies")
    op.drop_index(op.f("ix_uploads_user_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_job_due_at"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_table("timetable_settings")
    op.drop_index(op.f("ix_standards_user_id"), table_name="standards")
    op.drop_table("standards")
    op.drop_index(
        "ix_standard_stats_weak", table_name="standard_stats", postgresql_where=sa.text("is_weak")
    )
    op.drop_index(
        op.f("ix_standard_stats_user_id_sort_rank_standard_code"), table_name="standard_stats"
    )
    op.drop_table("standard_stats")
    op.drop_index(op.f("ix_rate_limit_counters_user_id"), table_name="rate_limit_counters")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("personal_day_statuses")
    op.drop_table("personal_cancellations")
    op.drop_index(op.f("ix_notices_school_id_is_pinned_posted_at_id"), table_name="notices")
    op.drop_index(op.f("ix_notices_author_id"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(op.f("ix_idempotency_records_expires_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_focus_sessions_user_id_start_id"), table_name="focus_sessions")
    op.drop_table("focus_sessions")
    op.drop_index(op.f("ix_exams_user_id_end_date"), table_name="exams")
    op.drop_table("exams")
    op.drop_table("electives")
    op.drop_index(op.f("ix_clubs_school_id_deadline"), table_name="clubs")
    op.drop_index(op.f("ix_clubs_author_id"), table_name="clubs")
    op.drop_table("clubs")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_assessments_school_id_due_at"), table_name="assessments")
    op.drop_index(op.f("ix_assessments_author_id"), table_name="assessments")
    op.drop_table("assessments")
    op.drop_index(op.f("ix_account_log_entries_user_id"), table_name="account_log_entries")
    op.drop_index(op.f("ix_account_log_entries_actor_id"), table_name="account_log_entries")
    op.drop_table("account_log_entries")
    op.drop_index(op.f("ix_users_school_id_grade_class_name"), table_name="users")
    op.drop_table("users")
    op.drop_table("school_classes")
    op.drop_table("meals")
    op.drop_table("day_statuses")
    op.drop_table("class_lessons")
    op.drop_table("calendar_events")
    op.drop_index(op.f("ix_schools_search_bigrams"), table_name="schools", postgresql_using="gin")
    op.drop_table("schools")
    op.drop_table("pending_media_deletions")
    op.drop_index(op.f("ix_email_codes_expires_at"), table_name="email_codes")
    op.drop_table("email_codes")
