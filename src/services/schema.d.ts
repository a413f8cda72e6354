export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["get_health_health_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Email Code */
        post: operations["send_email_code_auth_email_code_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Email Code */
        post: operations["verify_email_code_auth_verify_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/school": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Password */
        post: operations["sign_in_with_password_auth_school_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change Password
         * @description Revokes every token of the account, including the caller's, and returns a new one.
         */
        post: operations["change_password_auth_password_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out_auth_sign_out_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile_me_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile_me_patch"];
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Events
         * @description Server-sent events. The first is `ready`; events before it are not replayed.
         */
        get: operations["stream_events_events_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schools": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Schools */
        get: operations["search_schools_schools_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schools/{school_id}/classes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List School Classes */
        get: operations["list_school_classes_schools__school_id__classes_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/class": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Join Class */
        put: operations["join_class_me_class_put"];
        post?: never;
        /** Leave School */
        delete: operations["leave_school_me_class_delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/onboarding": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete Onboarding */
        post: operations["complete_onboarding_me_onboarding_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/day": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Day */
        get: operations["get_day_day_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Days */
        get: operations["list_days_days_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timetable-plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Timetable Plan */
        get: operations["get_timetable_plan_timetable_plan_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timetable-plan/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Review Electives */
        post: operations["review_electives_timetable_plan_review_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/elective-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Elective Suggestions */
        get: operations["list_elective_suggestions_elective_suggestions_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/electives/{elective_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Elective */
        put: operations["save_elective_electives__elective_id__put"];
        post?: never;
        /** Delete Elective */
        delete: operations["delete_elective_electives__elective_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/overrides": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Overrides
         * @description Replaces the listed cells and leaves all others unchanged.
         */
        put: operations["save_overrides_overrides_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bell-schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Own Bell Schedule */
        put: operations["save_own_bell_schedule_bell_schedule_put"];
        post?: never;
        /** Delete Own Bell Schedule */
        delete: operations["delete_own_bell_schedule_bell_schedule_delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/day-statuses/{date}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Personal Day Status */
        put: operations["save_personal_day_status_day_statuses__date__put"];
        post?: never;
        /** Delete Personal Day Status */
        delete: operations["delete_personal_day_status_day_statuses__date__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cancellations/{date}/{period}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Personal Cancellation */
        put: operations["save_personal_cancellation_cancellations__date___period__put"];
        post?: never;
        /** Delete Personal Cancellation */
        delete: operations["delete_personal_cancellation_cancellations__date___period__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/allergies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Allergies */
        get: operations["get_allergies_allergies_get"];
        /** Save Allergies */
        put: operations["save_allergies_allergies_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/classes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Calendar Classes */
        get: operations["list_calendar_classes_calendar_classes_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Calendar Range */
        get: operations["get_calendar_range_calendar_days_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/bell-schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Bell Schedule */
        get: operations["get_bell_schedule_calendar_bell_schedule_get"];
        /** Save Bell Schedule */
        put: operations["save_bell_schedule_calendar_bell_schedule_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/statuses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Day Status */
        put: operations["save_day_status_calendar_statuses_put"];
        post?: never;
        /** Delete Day Status */
        delete: operations["delete_day_status_calendar_statuses_delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/lessons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Lesson */
        put: operations["save_lesson_calendar_lessons_put"];
        post?: never;
        /** Delete Lesson */
        delete: operations["delete_lesson_calendar_lessons_delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/meals/{date}/{meal_type}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Meal */
        put: operations["save_meal_calendar_meals__date___meal_type__put"];
        post?: never;
        /** Delete Meal */
        delete: operations["delete_meal_calendar_meals__date___meal_type__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import School File */
        post: operations["import_school_file_calendar_imports_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Active Uploads
         * @description Unfinished and failed uploads, and finished ones that the student has not dismissed.
         */
        get: operations["list_active_uploads_uploads_get"];
        put?: never;
        /** Create Upload */
        post: operations["create_upload_uploads_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Upload */
        get: operations["get_upload_uploads__upload_id__get"];
        put?: never;
        post?: never;
        /** Cancel Upload */
        delete: operations["cancel_upload_uploads__upload_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Retry Upload */
        post: operations["retry_upload_uploads__upload_id__retry_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismiss Upload */
        post: operations["dismiss_upload_uploads__upload_id__dismiss_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}/pages/{page_number}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Page Image */
        get: operations["get_page_image_uploads__upload_id__pages__page_number__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/focus-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Focus Sessions */
        get: operations["list_focus_sessions_focus_sessions_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/focus-sessions/{focus_session_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Focus Session */
        put: operations["save_focus_session_focus_sessions__focus_session_id__put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * AccountType
         * @enum {string}
         */
        AccountType: "personal" | "school";
        /** Allergies */
        Allergies: {
            /** Allergencodes */
            allergenCodes: number[];
        };
        /** BellSchedule */
        BellSchedule: {
            /** Periods */
            periods: components["schemas"]["Period"][];
        };
        /** Body_create_upload_uploads_post */
        Body_create_upload_uploads_post: {
            /** Files */
            files: string[];
            /** Id */
            id?: string | null;
            /**
             * Subject
             * @default
             */
            subject: string;
        };
        /** Body_import_school_file_calendar_imports_post */
        Body_import_school_file_calendar_imports_post: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** CalendarDay */
        CalendarDay: {
            /**
             * Date
             * Format: date
             */
            date: string;
            status: components["schemas"]["ResolvedDayStatus"];
            /**
             * Periods
             * @description Empty on a holiday.
             */
            periods: components["schemas"]["Period"][];
            /**
             * Bellsource
             * @enum {string}
             */
            bellSource: "estimate" | "staff" | "dayStatus";
            /** Ispublished */
            isPublished: boolean;
            /** Lessons */
            lessons: components["schemas"]["DayLesson"][];
            /** Events */
            events: string[];
            /** Meals */
            meals: components["schemas"]["DayMeal"][];
            /**
             * Editedperiods
             * @description Periods whose lesson staff entered.
             */
            editedPeriods: number[];
            /** Editedmealtypes */
            editedMealTypes: ("breakfast" | "lunch" | "dinner")[];
        };
        /** CalendarRange */
        CalendarRange: {
            /**
             * Days
             * @description As the requested scope sees them.
             */
            days: components["schemas"]["CalendarDay"][];
            /**
             * Statuses
             * @description Entered by staff, for any scope.
             */
            statuses: components["schemas"]["DayStatusItem"][];
        };
        /** Cell */
        Cell: {
            /**
             * Weekday
             * @description 1 is Monday.
             */
            weekday: number;
            /** Period */
            period: number;
        };
        /**
         * CellOverride
         * @description The whole state of one cell. With four null fields it restores the class's lesson.
         */
        "CellOverride-Input": {
            /**
             * Weekday
             * @description 1 is Monday.
             */
            weekday: number;
            /** Period */
            period: number;
            /** Electiveid */
            electiveId?: string | null;
            /** Subject */
            subject?: string | null;
            /** Room */
            room?: string | null;
            /** Memo */
            memo?: string | null;
        };
        /**
         * CellOverride
         * @description The whole state of one cell. With four null fields it restores the class's lesson.
         */
        "CellOverride-Output": {
            /**
             * Weekday
             * @description 1 is Monday.
             */
            weekday: number;
            /** Period */
            period: number;
            /** Electiveid */
            electiveId: string | null;
            /** Subject */
            subject: string | null;
            /** Room */
            room: string | null;
            /** Memo */
            memo: string | null;
        };
        /** ClassSelection */
        ClassSelection: {
            /**
             * Schoolid
             * Format: uuid
             */
            schoolId: string;
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department?: string | null;
            /**
             * Keepelectives
             * @default true
             */
            keepElectives: boolean;
        };
        /**
         * Day
         * @description One date of a class. The phone merges the student's TimetablePlan over it.
         */
        Day: {
            /**
             * Date
             * Format: date
             */
            date: string;
            status: components["schemas"]["ResolvedDayStatus"];
            /**
             * Periods
             * @description Empty on a holiday.
             */
            periods: components["schemas"]["Period"][];
            /**
             * Bellsource
             * @enum {string}
             */
            bellSource: "estimate" | "staff" | "dayStatus";
            /** Ispublished */
            isPublished: boolean;
            /** Lessons */
            lessons: components["schemas"]["DayLesson"][];
            /** Events */
            events: string[];
            /** Meals */
            meals: components["schemas"]["DayMeal"][];
        };
        /** DayLesson */
        DayLesson: {
            /** Period */
            period: number;
            /** Subject */
            subject: string;
            /** Room */
            room: string | null;
            /** Ismakeup */
            isMakeUp: boolean;
        };
        /** DayMeal */
        DayMeal: {
            /**
             * Type
             * @enum {string}
             */
            type: "breakfast" | "lunch" | "dinner";
            /** Kcal */
            kcal: number | null;
            /** Items */
            items: components["schemas"]["MealItem"][];
        };
        /** DayStatusInput */
        DayStatusInput: {
            /** Grade */
            grade?: number | null;
            /** Classname */
            className?: string | null;
            /** Department */
            department?: string | null;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "normal" | "exam" | "holiday" | "cancelledPeriods";
            /** Label */
            label?: string | null;
            /** Periods */
            periods?: components["schemas"]["Period"][] | null;
            /** Cancelled */
            cancelled?: number[];
        };
        /** DayStatusItem */
        DayStatusItem: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Grade */
            grade: number | null;
            /** Classname */
            className: string | null;
            /** Department */
            department: string | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "normal" | "exam" | "holiday" | "cancelledPeriods";
            /** Label */
            label: string | null;
            /** Periods */
            periods: components["schemas"]["Period"][] | null;
            /** Cancelled */
            cancelled: number[];
        };
        /** ElectiveInput */
        ElectiveInput: {
            /** Name */
            name: string;
            /** Room */
            room?: string | null;
        };
        /** ElectiveItem */
        ElectiveItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Room */
            room: string | null;
        };
        /** ElectiveReview */
        ElectiveReview: {
            /** Keepelectives */
            keepElectives: boolean;
        };
        /** ElectiveSuggestion */
        ElectiveSuggestion: {
            /** Name */
            name: string;
            /** Room */
            room: string | null;
            /** Cells */
            cells: components["schemas"]["Cell"][];
        };
        /** EmailCodeRequest */
        EmailCodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            language?: components["schemas"]["Language"] | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Details */
            details?: {
                [key: string]: unknown;
            } | null;
        };
        /**
         * FocusSessionInput
         * @description The phone's clock supplies both times, because a session also runs offline.
         */
        FocusSessionInput: {
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /** Plannedmin */
            plannedMin: number;
            /** Endedat */
            endedAt?: string | null;
        };
        /** FocusSessionResponse */
        FocusSessionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /** Plannedmin */
            plannedMin: number;
            /** Endedat */
            endedAt: string | null;
            state: components["schemas"]["FocusState"];
        };
        /**
         * FocusState
         * @enum {string}
         */
        FocusState: "running" | "completed" | "abandoned";
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** ImportSummary */
        ImportSummary: {
            /** Kind */
            kind: ("schools" | "timetable" | "meals" | "calendar") | null;
            /** Rowcount */
            rowCount: number;
            /** Savedcount */
            savedCount: number;
            /** Removedcount */
            removedCount: number;
            /** Skippedcount */
            skippedCount: number;
            /**
             * Expectedrowcount
             * @description Set for an incomplete saved response.
             */
            expectedRowCount: number | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "ko" | "en";
        /** LessonInput */
        LessonInput: {
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department?: string | null;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Period */
            period: number;
            /**
             * Subject
             * @description Null makes the period free.
             */
            subject: string | null;
            /** Room */
            room?: string | null;
        };
        /** MealInput */
        MealInput: {
            /** Kcal */
            kcal?: number | null;
            /**
             * Items
             * @description Empty if the meal is not served.
             */
            items: components["schemas"]["MealItem"][];
        };
        /** MealItem */
        MealItem: {
            /** Name */
            name: string;
            /** Allergens */
            allergens: number[];
        };
        /** OverrideBatch */
        OverrideBatch: {
            /** Overrides */
            overrides: components["schemas"]["CellOverride-Input"][];
        };
        /** Page[Day] */
        Page_Day_: {
            /** Items */
            items: components["schemas"]["Day"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ElectiveSuggestion] */
        Page_ElectiveSuggestion_: {
            /** Items */
            items: components["schemas"]["ElectiveSuggestion"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FocusSessionResponse] */
        Page_FocusSessionResponse_: {
            /** Items */
            items: components["schemas"]["FocusSessionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SchoolSummary] */
        Page_SchoolSummary_: {
            /** Items */
            items: components["schemas"]["SchoolSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[UploadResponse] */
        Page_UploadResponse_: {
            /** Items */
            items: components["schemas"]["UploadResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** Period */
        Period: {
            /** No */
            no: number;
            /** Start */
            start: string;
            /** End */
            end: string;
        };
        /** PersonalCancellationItem */
        PersonalCancellationItem: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Period */
            period: number;
        };
        /** PersonalDayStatusInput */
        PersonalDayStatusInput: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "holiday" | "exam";
            /** Label */
            label?: string | null;
            /** Periods */
            periods?: components["schemas"]["Period"][] | null;
        };
        /** PersonalDayStatusItem */
        PersonalDayStatusItem: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "holiday" | "exam";
            /** Label */
            label: string | null;
            /** Periods */
            periods: components["schemas"]["Period"][] | null;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** ProfileUpdate */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            language?: components["schemas"]["Language"] | null;
        };
        /** ResolvedDayStatus */
        ResolvedDayStatus: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "normal" | "exam" | "holiday" | "cancelledPeriods";
            /** Label */
            label: string | null;
            /**
             * Cancelled
             * @description Can be non-empty on an exam day too.
             */
            cancelled: number[];
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "student" | "staff";
        /** SchoolBellSchedule */
        SchoolBellSchedule: {
            /** Periods */
            periods: components["schemas"]["Period"][];
            /**
             * Source
             * @enum {string}
             */
            source: "estimate" | "staff";
        };
        /** SchoolClassItem */
        SchoolClassItem: {
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /**
             * Department
             * @description Null unless it separates classes of one name.
             */
            department: string | null;
        };
        /** SchoolClassList */
        SchoolClassList: {
            /**
             * Items
             * @description Empty if the school has no timetable.
             */
            items: components["schemas"]["SchoolClassItem"][];
            /** Nextcursor */
            nextCursor: null;
            /** Gradecount */
            gradeCount: number;
        };
        /** SchoolSignInRequest */
        SchoolSignInRequest: {
            /** Loginid */
            loginId: string;
            /** Password */
            password: string;
        };
        /** SchoolSummary */
        SchoolSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Englishname */
            englishName: string | null;
            /** Address */
            address: string | null;
            /** Officecode */
            officeCode: string;
            /** Schoolcode */
            schoolCode: string;
            /**
             * Level
             * @enum {string}
             */
            level: "elementary" | "middle" | "high" | "other";
        };
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
            /** Mustchangepassword */
            mustChangePassword: boolean;
        };
        /** SkippedPageResponse */
        SkippedPageResponse: {
            /** Page */
            page: number;
            /**
             * Reason
             * @enum {string}
             */
            reason: "blank" | "unreadable";
            /**
             * Detail
             * @description An explanation in the student's language.
             */
            detail: string | null;
        };
        /** TimetablePlan */
        TimetablePlan: {
            /** Electives */
            electives: components["schemas"]["ElectiveItem"][];
            /** Overrides */
            overrides: components["schemas"]["CellOverride-Output"][];
            /**
             * Bellschedule
             * @description The student's own bell times.
             */
            bellSchedule: components["schemas"]["Period"][] | null;
            schoolBellSchedule: components["schemas"]["SchoolBellSchedule"];
            /** Daystatuses */
            dayStatuses: components["schemas"]["PersonalDayStatusItem"][];
            /** Cancellations */
            cancellations: components["schemas"]["PersonalCancellationItem"][];
            /** Hasclasstimetable */
            hasClassTimetable: boolean;
            /** Needsdepartment */
            needsDepartment: boolean;
            /** Needselectivereview */
            needsElectiveReview: boolean;
        };
        /**
         * UploadFailure
         * @enum {string}
         */
        UploadFailure: "ai_unavailable" | "ai_invalid_output" | "ai_refused" | "file_damaged" | "no_readable_pages" | "processing_failed";
        /**
         * UploadKind
         * @enum {string}
         */
        UploadKind: "image" | "pdf";
        /** UploadNoteResponse */
        UploadNoteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Subject */
            subject: string;
            /** Unit */
            unit: string;
            /** Title */
            title: string;
        };
        /** UploadResponse */
        UploadResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["UploadKind"];
            /**
             * Filename
             * @description The first PDF's name; null for photos.
             */
            fileName: string | null;
            /** Subject */
            subject: string | null;
            status: components["schemas"]["UploadStatus"];
            /** @description The running stage, or the one that failed. */
            stage: components["schemas"]["UploadStage"];
            /** Pages */
            pages: number;
            /** Readpagecount */
            readPageCount: number;
            /** Writtenpagecount */
            writtenPageCount: number;
            /** Skippedpages */
            skippedPages: components["schemas"]["SkippedPageResponse"][];
            error: components["schemas"]["UploadFailure"] | null;
            /** Ispreparingquestions */
            isPreparingQuestions: boolean;
            /** Noteids */
            noteIds: string[];
            /** Notes */
            notes: components["schemas"]["UploadNoteResponse"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * UploadStage
         * @enum {string}
         */
        UploadStage: "reading" | "writing" | "finished";
        /**
         * UploadStatus
         * @enum {string}
         */
        UploadStatus: "queued" | "processing" | "done" | "failed";
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            accountType: components["schemas"]["AccountType"];
            /** Displayname */
            displayName: string;
            language: components["schemas"]["Language"];
            /** Email */
            email: string | null;
            /** Loginid */
            loginId: string | null;
            /** Mustchangepassword */
            mustChangePassword: boolean;
            /** Onboardingcompleted */
            onboardingCompleted: boolean;
            /** Schoolid */
            schoolId: string | null;
            /** Schoolname */
            schoolName: string | null;
            /** Academicyear */
            academicYear: number | null;
            /** Grade */
            grade: number | null;
            /** Classname */
            className: string | null;
            /** Department */
            department: string | null;
            /** Studentnumber */
            studentNumber: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** VerifyCodeRequest */
        VerifyCodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            language?: components["schemas"]["Language"] | null;
            /** Code */
            code: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_health_health_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_email_code_auth_email_code_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_email_code_auth_verify_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_password_auth_school_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SchoolSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password_auth_password_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_auth_sign_out_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile_me_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile_me_patch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    stream_events_events_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_schools_schools_get: {
        parameters: {
            query: {
                q: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SchoolSummary_"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_school_classes_schools__school_id__classes_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                school_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SchoolClassList"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_class_me_class_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClassSelection"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_school_me_class_delete: {
        parameters: {
            query?: {
                keepElectives?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_onboarding_me_onboarding_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_day_day_get: {
        parameters: {
            query: {
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Day"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_days_days_get: {
        parameters: {
            query: {
                from: string;
                /** @description Inclusive. */
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Day_"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_timetable_plan_timetable_plan_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimetablePlan"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    review_electives_timetable_plan_review_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ElectiveReview"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_elective_suggestions_elective_suggestions_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ElectiveSuggestion_"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_elective_electives__elective_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                elective_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ElectiveInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_elective_electives__elective_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                elective_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_overrides_overrides_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OverrideBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_own_bell_schedule_bell_schedule_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BellSchedule"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_own_bell_schedule_bell_schedule_delete: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_personal_day_status_day_statuses__date__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonalDayStatusInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_personal_day_status_day_statuses__date__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_personal_cancellation_cancellations__date___period__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
                period: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_personal_cancellation_cancellations__date___period__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
                period: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_allergies_allergies_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Allergies"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_allergies_allergies_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Allergies"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Allergies"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_calendar_classes_calendar_classes_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SchoolClassList"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_calendar_range_calendar_days_get: {
        parameters: {
            query: {
                grade?: number | null;
                className?: string | null;
                department?: string | null;
                from: string;
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarRange"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_bell_schedule_calendar_bell_schedule_get: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SchoolBellSchedule"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_bell_schedule_calendar_bell_schedule_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BellSchedule"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_day_status_calendar_statuses_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DayStatusInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_day_status_calendar_statuses_delete: {
        parameters: {
            query: {
                grade?: number | null;
                className?: string | null;
                department?: string | null;
                from: string;
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_lesson_calendar_lessons_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LessonInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_lesson_calendar_lessons_delete: {
        parameters: {
            query: {
                grade: number;
                className: string;
                department?: string | null;
                from: string;
                to: string;
                period: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_meal_calendar_meals__date___meal_type__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
                meal_type: "breakfast" | "lunch" | "dinner";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MealInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_meal_calendar_meals__date___meal_type__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: string;
                meal_type: "breakfast" | "lunch" | "dinner";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_school_file_calendar_imports_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_school_file_calendar_imports_post"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportSummary"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_active_uploads_uploads_get: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UploadResponse_"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_upload_uploads_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_create_upload_uploads_post"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_upload_uploads__upload_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_upload_uploads__upload_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    retry_upload_uploads__upload_id__retry_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dismiss_upload_uploads__upload_id__dismiss_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_page_image_uploads__upload_id__pages__page_number__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
                page_number: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_focus_sessions_focus_sessions_get: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FocusSessionResponse_"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_focus_session_focus_sessions__focus_session_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                focus_session_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FocusSessionInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FocusSessionResponse"];
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
