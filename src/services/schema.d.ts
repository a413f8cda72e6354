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
        /** Delete Own Account */
        delete: operations["delete_own_account_me_delete"];
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile_me_patch"];
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Own Data */
        get: operations["export_own_data_me_export_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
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
    "/shared/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Landing Page
         * @description Show the note's title and a link into the app. The content needs a sign-in.
         */
        get: operations["get_landing_page_shared__token__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Apple Association */
        get: operations["get_apple_association__well_known_apple_app_site_association_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Android Association */
        get: operations["get_android_association__well_known_assetlinks_json_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Library */
        get: operations["get_library_library_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/units": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Units */
        get: operations["list_units_library_units_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Notes */
        get: operations["search_notes_library_search_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notes */
        get: operations["list_notes_notes_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Note */
        get: operations["get_note_notes__note_id__get"];
        put?: never;
        post?: never;
        /** Delete Note */
        delete: operations["delete_note_notes__note_id__delete"];
        options?: never;
        head?: never;
        /** Update Note */
        patch: operations["update_note_notes__note_id__patch"];
        trace?: never;
    };
    "/notes/{note_id}/sections/{section_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Correct Section */
        put: operations["correct_section_notes__note_id__sections__section_id__put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}/position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Position */
        put: operations["save_position_notes__note_id__position_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookmarks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Bookmarks */
        get: operations["list_bookmarks_bookmarks_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}/bookmarks/{section_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Bookmark */
        put: operations["add_bookmark_notes__note_id__bookmarks__section_id__put"];
        post?: never;
        /** Remove Bookmark */
        delete: operations["remove_bookmark_notes__note_id__bookmarks__section_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{note_id}/share": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Share Note */
        put: operations["share_note_notes__note_id__share_put"];
        post?: never;
        /** Revoke Share */
        delete: operations["revoke_share_notes__note_id__share_delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shared-notes/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shared Note */
        get: operations["get_shared_note_shared_notes__token__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shared-notes/{token}/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Shared Note */
        put: operations["save_shared_note_shared_notes__token__copy_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quizzes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Quiz */
        post: operations["create_quiz_quizzes_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quizzes/unfinished": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unfinished Quizzes */
        get: operations["list_unfinished_quizzes_quizzes_unfinished_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quizzes/{quiz_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Quiz */
        get: operations["get_quiz_quizzes__quiz_id__get"];
        put?: never;
        post?: never;
        /**
         * Delete Quiz
         * @description Discard a quiz. Its questions and any recorded attempts remain.
         */
        delete: operations["delete_quiz_quizzes__quiz_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quizzes/{quiz_id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Retry Quiz Preparation */
        post: operations["retry_quiz_preparation_quizzes__quiz_id__retry_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quizzes/{quiz_id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Quiz Results */
        get: operations["get_quiz_results_quizzes__quiz_id__results_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Attempts
         * @description Without quizId and reviewDate, an answer to a notebook question is a notebook retry.
         */
        post: operations["create_attempts_attempts_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{attempt_id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Decide Attempt
         * @description Decide a pending attempt. An attempt that is already decided is returned unchanged.
         */
        put: operations["decide_attempt_attempts__attempt_id__decision_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/questions/{question_id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report Question */
        put: operations["report_question_questions__question_id__report_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Wrong Items */
        get: operations["list_wrong_items_wrong_items_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-items/subjects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Wrong Item Subjects */
        get: operations["list_wrong_item_subjects_wrong_items_subjects_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-items/quizzes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Retry Quiz */
        post: operations["create_retry_quiz_wrong_items_quizzes_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wrong-items/{question_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Wrong Item Status */
        put: operations["set_wrong_item_status_wrong_items__question_id__status_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/standard-stats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Standard Stats
         * @description List standards by ascending accuracy, those without enough data last.
         */
        get: operations["list_standard_stats_standard_stats_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Progress Summary */
        get: operations["get_progress_summary_progress_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Daily Review
         * @description The phone sends tomorrow's subjects with electives; the default is the class timetable.
         */
        get: operations["get_daily_review_reviews_today_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Review Results */
        get: operations["get_review_results_reviews_results_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Exams */
        get: operations["list_exams_exams_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exams/{exam_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Exam
         * @description Add or replace an exam. Under the ID of a calendar exam, this saves its plan.
         */
        put: operations["save_exam_exams__exam_id__put"];
        post?: never;
        /** Delete Exam */
        delete: operations["delete_exam_exams__exam_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exams/{exam_id}/units": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unit Readiness */
        get: operations["list_unit_readiness_exams__exam_id__units_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exams/{exam_id}/quizzes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Exam Quiz */
        post: operations["create_exam_quiz_exams__exam_id__quizzes_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Threads */
        get: operations["list_threads_threads_get"];
        put?: never;
        /** Create Thread */
        post: operations["create_thread_threads_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/context": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Thread Context
         * @description What a thread with these links would be about, shown before its first message.
         */
        get: operations["get_thread_context_threads_context_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Thread */
        get: operations["get_thread_threads__thread_id__get"];
        put?: never;
        post?: never;
        /** Delete Thread */
        delete: operations["delete_thread_threads__thread_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Messages
         * @description Newest first.
         */
        get: operations["list_messages_threads__thread_id__messages_get"];
        put?: never;
        /**
         * Send Message
         * @description Return the tutor's reply.
         */
        post: operations["send_message_threads__thread_id__messages_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}/messages/{message_id}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Message Image */
        get: operations["get_message_image_threads__thread_id__messages__message_id__image_get"];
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
    "/staff/audience-classes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Audience Classes
         * @description The classes that have active student accounts, all on one page.
         */
        get: operations["list_audience_classes_staff_audience_classes_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notices
         * @description Pinned notices first, then newest first. Staff see every notice of their school.
         */
        get: operations["list_notices_notices_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/unread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unread Notice Ids */
        get: operations["list_unread_notice_ids_notices_unread_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/{notice_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notice */
        get: operations["get_notice_notices__notice_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/{notice_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Notice Read */
        put: operations["mark_notice_read_notices__notice_id__read_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Notice */
        post: operations["create_notice_staff_notices_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/notices/{notice_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Notice */
        put: operations["update_notice_staff_notices__notice_id__put"];
        post?: never;
        /** Delete Notice */
        delete: operations["delete_notice_staff_notices__notice_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/notices/{notice_id}/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Notice Pinned */
        put: operations["set_notice_pinned_staff_notices__notice_id__pin_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/notices/{notice_id}/readership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Notice Readers */
        get: operations["count_notice_readers_staff_notices__notice_id__readership_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Student Assessments */
        get: operations["list_student_assessments_assessments_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assessments/{assessment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Student Assessment */
        get: operations["get_student_assessment_assessments__assessment_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assessments/{assessment_id}/submission": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit Assessment
         * @description Replaces all files of an earlier submission. The time of the last byte decides `late`.
         */
        post: operations["submit_assessment_assessments__assessment_id__submission_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submission-files/{file_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Submission File
         * @description For the student who submitted the file and for the staff of the assessment's school.
         */
        get: operations["download_submission_file_submission_files__file_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Staff Assessments */
        get: operations["list_staff_assessments_staff_assessments_get"];
        put?: never;
        /** Create Assessment */
        post: operations["create_assessment_staff_assessments_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/assessments/{assessment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Staff Assessment */
        get: operations["get_staff_assessment_staff_assessments__assessment_id__get"];
        /** Update Assessment */
        put: operations["update_assessment_staff_assessments__assessment_id__put"];
        post?: never;
        /** Delete Assessment */
        delete: operations["delete_assessment_staff_assessments__assessment_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/assessments/{assessment_id}/students": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Assessment Students
         * @description In order of grade, class and student number.
         */
        get: operations["list_assessment_students_staff_assessments__assessment_id__students_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/assessments/{assessment_id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Submission Archive */
        get: operations["download_submission_archive_staff_assessments__assessment_id__archive_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/submissions/{submission_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Submission */
        get: operations["get_submission_staff_submissions__submission_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/submissions/{submission_id}/comment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Submission Comment */
        put: operations["set_submission_comment_staff_submissions__submission_id__comment_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clubs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Student Clubs */
        get: operations["list_student_clubs_clubs_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clubs/{club_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Student Club */
        get: operations["get_student_club_clubs__club_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clubs/{club_id}/application": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply To Club */
        post: operations["apply_to_club_clubs__club_id__application_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/clubs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Staff Clubs */
        get: operations["list_staff_clubs_staff_clubs_get"];
        put?: never;
        /** Create Club */
        post: operations["create_club_staff_clubs_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/clubs/{club_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Staff Club */
        get: operations["get_staff_club_staff_clubs__club_id__get"];
        /** Update Club */
        put: operations["update_club_staff_clubs__club_id__put"];
        post?: never;
        /** Delete Club */
        delete: operations["delete_club_staff_clubs__club_id__delete"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/clubs/{club_id}/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Club Applicants
         * @description In order of application.
         */
        get: operations["list_club_applicants_staff_clubs__club_id__applications_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/clubs/{club_id}/applications/{application_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Decide Club Application */
        put: operations["decide_club_application_staff_clubs__club_id__applications__application_id__put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Accounts */
        get: operations["list_accounts_accounts_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account Summary */
        get: operations["get_account_summary_accounts_summary_get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{account_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account_accounts__account_id__get"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/staff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Staff Account */
        post: operations["create_staff_account_accounts_staff_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/students": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Student Account */
        post: operations["create_student_account_accounts_students_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/students/{account_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit Student Account */
        put: operations["edit_student_account_accounts_students__account_id__put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/password-resets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Passwords */
        post: operations["reset_passwords_accounts_password_resets_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/activation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Accounts Active */
        put: operations["set_accounts_active_accounts_activation_put"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/spreadsheet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Credential Spreadsheet
         * @description Formats the credentials in the request as XLSX. The server stores none of them.
         */
        post: operations["create_credential_spreadsheet_accounts_spreadsheet_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/roster/text-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Pasted Roster */
        post: operations["preview_pasted_roster_accounts_roster_text_preview_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/roster/file-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Roster File */
        post: operations["preview_roster_file_accounts_roster_file_preview_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/roster/batches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Apply Roster Batch
         * @description Applies previewed rows. Repeating a batch creates nothing and returns no password.
         */
        post: operations["apply_roster_batch_accounts_roster_batches_post"];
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
        /** Account */
        Account: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Displayname */
            displayName: string;
            /** Loginid */
            loginId: string;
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
            /** Isactive */
            isActive: boolean;
            /** Mustchangepassword */
            mustChangePassword: boolean;
            /** Lastsigninat */
            lastSignInAt: string | null;
        };
        /**
         * AccountAction
         * @enum {string}
         */
        AccountAction: "created" | "updated" | "password_reset" | "deactivated" | "reactivated";
        /** AccountDetail */
        AccountDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Displayname */
            displayName: string;
            /** Loginid */
            loginId: string;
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
            /** Isactive */
            isActive: boolean;
            /** Mustchangepassword */
            mustChangePassword: boolean;
            /** Lastsigninat */
            lastSignInAt: string | null;
            /** Log */
            log: components["schemas"]["AccountLogItem"][];
        };
        /** AccountLogItem */
        AccountLogItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            action: components["schemas"]["AccountAction"];
            /** Actorname */
            actorName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** AccountSelection */
        AccountSelection: {
            /** Accountids */
            accountIds: string[];
        };
        /**
         * AccountSummary
         * @description Counts of active accounts. An account is signed in once it has its own password.
         */
        AccountSummary: {
            /** Studentcount */
            studentCount: number;
            /** Signedincount */
            signedInCount: number;
            /** Staffcount */
            staffCount: number;
            /** Classes */
            classes: components["schemas"]["ClassSummary"][];
        };
        /**
         * AccountType
         * @enum {string}
         */
        AccountType: "personal" | "school";
        /** ActivationRequest */
        ActivationRequest: {
            /** Accountids */
            accountIds: string[];
            /** Isactive */
            isActive: boolean;
        };
        /** Allergies */
        Allergies: {
            /** Allergencodes */
            allergenCodes: number[];
        };
        /** AnswerInput */
        AnswerInput: {
            /**
             * Questionid
             * Format: uuid
             */
            questionId: string;
            /**
             * Response
             * @description The choice's text; empty when skipped.
             */
            response: string;
        };
        /**
         * ApplicationStatus
         * @enum {string}
         */
        ApplicationStatus: "pending" | "accepted" | "rejected";
        /** AssessmentInput */
        AssessmentInput: {
            /** Title */
            title: string;
            /**
             * Subject
             * @default
             */
            subject: string;
            /**
             * Instructions
             * @default
             */
            instructions: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /**
             * Audience
             * @description An empty list is the whole school.
             */
            audience: components["schemas"]["AudienceTarget-Input"][];
        };
        /** AssessmentStudent */
        AssessmentStudent: {
            student: components["schemas"]["AudienceMember"];
            submission: components["schemas"]["SubmissionItem"] | null;
        };
        /** AttemptItem */
        AttemptItem: {
            /**
             * Questionid
             * Format: uuid
             */
            questionId: string;
            type: components["schemas"]["QuestionType"];
            /** Stem */
            stem: string;
            /** Choices */
            choices: string[] | null;
            /** Standardcode */
            standardCode: string;
            /** Answer */
            answer: string;
            /** Explanation */
            explanation: string;
            source: components["schemas"]["QuestionSource"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Response */
            response: string;
            result: components["schemas"]["AttemptResult"];
            /** @description Null if never missed. */
            notebookStatus: components["schemas"]["WrongItemStatus"] | null;
        };
        /**
         * AttemptResult
         * @enum {string}
         */
        AttemptResult: "correct" | "wrong" | "pending";
        /** AttemptsInput */
        AttemptsInput: {
            /** Quizid */
            quizId?: string | null;
            /**
             * Reviewdate
             * @description Set for the answers of a review.
             */
            reviewDate?: string | null;
            /** Answers */
            answers: components["schemas"]["AnswerInput"][];
        };
        /** AudienceClass */
        AudienceClass: {
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /**
             * Department
             * @description Null unless it separates classes of one name.
             */
            department: string | null;
            /** Studentcount */
            studentCount: number;
        };
        /**
         * AudienceMember
         * @description What staff see of a student in a list of submissions or applications.
         */
        AudienceMember: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Grade */
            grade: number | null;
            /** Classname */
            className: string | null;
            /** Studentnumber */
            studentNumber: number | null;
        };
        /**
         * AudienceTarget
         * @description A grade, or one of its classes. `department` separates classes that share a name.
         */
        "AudienceTarget-Input": {
            /** Grade */
            grade: number;
            /** Classname */
            className?: string | null;
            /** Department */
            department?: string | null;
        };
        /**
         * AudienceTarget
         * @description A grade, or one of its classes. `department` separates classes that share a name.
         */
        "AudienceTarget-Output": {
            /** Grade */
            grade: number;
            /** Classname */
            className: string | null;
            /** Department */
            department: string | null;
        };
        /** BellSchedule */
        BellSchedule: {
            /** Periods */
            periods: components["schemas"]["Period"][];
        };
        /** Body_import_school_file_calendar_imports_post */
        Body_import_school_file_calendar_imports_post: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_preview_roster_file_accounts_roster_file_preview_post */
        Body_preview_roster_file_accounts_roster_file_preview_post: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /** Academicyear */
            academicYear?: number | null;
        };
        /** Body_submit_assessment_assessments__assessment_id__submission_post */
        Body_submit_assessment_assessments__assessment_id__submission_post: {
            /** Files */
            files: string[];
        };
        /** BookmarkItem */
        BookmarkItem: {
            /**
             * Sectionid
             * Format: uuid
             */
            sectionId: string;
            /** Heading */
            heading: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            note: components["schemas"]["NoteLabels"];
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
            /**
             * Events
             * @description For any grade.
             */
            events: components["schemas"]["ImportedEvent"][];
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
        /** ClassSummary */
        ClassSummary: {
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department: string | null;
            /** Studentcount */
            studentCount: number;
            /** Signedincount */
            signedInCount: number;
        };
        /** ClubApplicant */
        ClubApplicant: {
            student: components["schemas"]["AudienceMember"];
            application: components["schemas"]["ClubApplicationItem"];
        };
        /** ClubApplicationInput */
        ClubApplicationInput: {
            /** Note */
            note: string;
        };
        /** ClubApplicationItem */
        ClubApplicationItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Clubid
             * Format: uuid
             */
            clubId: string;
            /** Note */
            note: string;
            status: components["schemas"]["ApplicationStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ClubDecisionInput */
        ClubDecisionInput: {
            status: components["schemas"]["ApplicationStatus"];
        };
        /** ClubInput */
        ClubInput: {
            /** Name */
            name: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Capacity */
            capacity: number;
            /**
             * Deadline
             * Format: date-time
             */
            deadline: string;
            /**
             * Audience
             * @description An empty list is the whole school.
             */
            audience?: components["schemas"]["AudienceTarget-Input"][];
        };
        /**
         * Credential
         * @description The only place where a temporary password exists in plain text.
         */
        Credential: {
            account: components["schemas"]["Account"];
            /** Temporarypassword */
            temporaryPassword: string;
        };
        /** DailyReview */
        DailyReview: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Items
             * @description The questions that are still to be answered.
             */
            items: components["schemas"]["ReviewQuestion"][];
            /** Nextcursor */
            nextCursor: null;
            /** Answeredcount */
            answeredCount: number;
            /**
             * Nextduedate
             * @description The next later day with a question due.
             */
            nextDueDate: string | null;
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
        /**
         * DeadlineFilter
         * @enum {string}
         */
        DeadlineFilter: "upcoming" | "past";
        /** DecisionInput */
        DecisionInput: {
            /** Iscorrect */
            isCorrect: boolean;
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
        /** ExamInput */
        ExamInput: {
            /** Name */
            name: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Subjects
             * @default []
             */
            subjects: components["schemas"]["ExamSubjectPlan"][];
        };
        /** ExamItem */
        ExamItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Name
             * @description Null for a calendar exam without a label.
             */
            name: string | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Isfromcalendar */
            isFromCalendar: boolean;
            /** Subjects */
            subjects: components["schemas"]["ExamSubjectPlan"][];
        };
        /**
         * ExamQuizInput
         * @description Without `subject` and `unit`, the quiz mixes the subjects that are still to be sat.
         */
        ExamQuizInput: {
            /** Subject */
            subject?: string | null;
            /** Unit */
            unit?: string | null;
            /**
             * Questioncount
             * @default 10
             */
            questionCount: number;
        };
        /** ExamSubjectPlan */
        ExamSubjectPlan: {
            /** Subject */
            subject: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Units */
            units: string[];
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
        /** GradedAttempts */
        GradedAttempts: {
            /** Items */
            items: components["schemas"]["AttemptItem"][];
            /** Nextcursor */
            nextCursor: null;
            /**
             * Skippedquestionids
             * @description Questions that were reported, retired or deleted before the answer arrived.
             */
            skippedQuestionIds: string[];
        };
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
        /** ImportedEvent */
        ImportedEvent: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Name */
            name: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "regular" | "exam" | "holiday";
            /**
             * Grades
             * @description Empty for the whole school.
             */
            grades: number[];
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
        /** Library */
        Library: {
            /** Subjects */
            subjects: components["schemas"]["LibrarySubject"][];
            lastReadNote: components["schemas"]["NoteSummary"] | null;
        };
        /** LibrarySubject */
        LibrarySubject: {
            /** Name */
            name: string;
            /** Unitcount */
            unitCount: number;
            /** Notecount */
            noteCount: number;
        };
        /** LibraryUnit */
        LibraryUnit: {
            /** Name */
            name: string;
            /** Notecount */
            noteCount: number;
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
        /** MessageCreate */
        MessageCreate: {
            /**
             * Id
             * Format: uuid
             * @description Repeat it to resend the message.
             */
            id?: string;
            /**
             * Text
             * @default
             */
            text: string;
            /** Image */
            image?: string | null;
        };
        /** MessageResponse */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["MessageRole"];
            /** Text */
            text: string;
            /** Hasimage */
            hasImage: boolean;
            /** @description Null for the student's messages. */
            kind: components["schemas"]["ReplyKind"] | null;
            /**
             * Hintnumber
             * @description Counted per problem, from 1.
             */
            hintNumber: number | null;
            /** Replytoid */
            replyToId: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /**
         * MessageRole
         * @enum {string}
         */
        MessageRole: "user" | "tutor";
        /** NewStaffAccount */
        NewStaffAccount: {
            /** Displayname */
            displayName: string;
            /** Loginid */
            loginId?: string | null;
        };
        /**
         * NextAction
         * @enum {string}
         */
        NextAction: "quiz" | "retry" | "read";
        /** NoteDetail */
        NoteDetail: {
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
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Uploadid */
            uploadId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Sharedtoken */
            sharedToken: string | null;
            /** Shareurl */
            shareUrl: string | null;
            /** Sections */
            sections: components["schemas"]["NoteSection"][];
            /** Standardstatements */
            standardStatements: {
                [key: string]: string;
            };
            /** Bookmarkedsectionids */
            bookmarkedSectionIds: string[];
            position: components["schemas"]["ReadingPosition"] | null;
        };
        /** NoteLabels */
        NoteLabels: {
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
        /** NoteSection */
        NoteSection: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Heading */
            heading: string;
            /** Body */
            body: string;
            /** Tables */
            tables: components["schemas"]["NoteTable"][];
            /** Flow */
            flow: string[];
            /** Exampoints */
            examPoints: string[];
            /** Standardcodes */
            standardCodes: string[];
            /** Sourcepages */
            sourcePages: number[];
        };
        /** NoteSummary */
        NoteSummary: {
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
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Sectioncount */
            sectionCount: number;
            /** Sectionindex */
            sectionIndex: number | null;
            /** Readat */
            readAt: string | null;
            /** Isshared */
            isShared: boolean;
        };
        /** NoteTable */
        NoteTable: {
            /** Headers */
            headers: string[];
            /** Rows */
            rows: string[][];
        };
        /** NoteTableInput */
        NoteTableInput: {
            /** Headers */
            headers: string[];
            /** Rows */
            rows: string[][];
        };
        /** NoteUpdate */
        NoteUpdate: {
            /** Title */
            title?: string | null;
            /** Subject */
            subject?: string | null;
            /** Unit */
            unit?: string | null;
        };
        /** NoticeInput */
        NoticeInput: {
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Audience
             * @description An empty list is the whole school.
             */
            audience: components["schemas"]["AudienceTarget-Input"][];
            /**
             * Ispinned
             * @default false
             */
            isPinned: boolean;
        };
        /** NoticeItem */
        NoticeItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Schoolid
             * Format: uuid
             */
            schoolId: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Audience */
            audience: components["schemas"]["AudienceTarget-Output"][];
            /** Ispinned */
            isPinned: boolean;
            /**
             * Postedat
             * Format: date-time
             */
            postedAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Authorname */
            authorName: string | null;
            /**
             * Isread
             * @description Always true for staff.
             * @default true
             */
            isRead: boolean;
        };
        /** NoticePinInput */
        NoticePinInput: {
            /** Ispinned */
            isPinned: boolean;
        };
        /** NoticeReadership */
        NoticeReadership: {
            /** Readcount */
            readCount: number;
            /** Studentcount */
            studentCount: number;
        };
        /** OverrideBatch */
        OverrideBatch: {
            /** Overrides */
            overrides: components["schemas"]["CellOverride-Input"][];
        };
        /** Page[Account] */
        Page_Account_: {
            /** Items */
            items: components["schemas"]["Account"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AssessmentStudent] */
        Page_AssessmentStudent_: {
            /** Items */
            items: components["schemas"]["AssessmentStudent"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AudienceClass] */
        Page_AudienceClass_: {
            /** Items */
            items: components["schemas"]["AudienceClass"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BookmarkItem] */
        Page_BookmarkItem_: {
            /** Items */
            items: components["schemas"]["BookmarkItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ClubApplicant] */
        Page_ClubApplicant_: {
            /** Items */
            items: components["schemas"]["ClubApplicant"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Credential] */
        Page_Credential_: {
            /** Items */
            items: components["schemas"]["Credential"][];
            /** Nextcursor */
            nextCursor: string | null;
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
        /** Page[ExamItem] */
        Page_ExamItem_: {
            /** Items */
            items: components["schemas"]["ExamItem"][];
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
        /** Page[LibraryUnit] */
        Page_LibraryUnit_: {
            /** Items */
            items: components["schemas"]["LibraryUnit"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MessageResponse] */
        Page_MessageResponse_: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NoteSummary] */
        Page_NoteSummary_: {
            /** Items */
            items: components["schemas"]["NoteSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NoticeItem] */
        Page_NoticeItem_: {
            /** Items */
            items: components["schemas"]["NoticeItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[QuizSummary] */
        Page_QuizSummary_: {
            /** Items */
            items: components["schemas"]["QuizSummary"][];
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
        /** Page[SearchResult] */
        Page_SearchResult_: {
            /** Items */
            items: components["schemas"]["SearchResult"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffAssessment] */
        Page_StaffAssessment_: {
            /** Items */
            items: components["schemas"]["StaffAssessment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffClub] */
        Page_StaffClub_: {
            /** Items */
            items: components["schemas"]["StaffClub"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StandardStatItem] */
        Page_StandardStatItem_: {
            /** Items */
            items: components["schemas"]["StandardStatItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StudentAssessment] */
        Page_StudentAssessment_: {
            /** Items */
            items: components["schemas"]["StudentAssessment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StudentClub] */
        Page_StudentClub_: {
            /** Items */
            items: components["schemas"]["StudentClub"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SubjectWrongCounts] */
        Page_SubjectWrongCounts_: {
            /** Items */
            items: components["schemas"]["SubjectWrongCounts"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ThreadResponse] */
        Page_ThreadResponse_: {
            /** Items */
            items: components["schemas"]["ThreadResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[UnitReadiness] */
        Page_UnitReadiness_: {
            /** Items */
            items: components["schemas"]["UnitReadiness"][];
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
        /** Page[WrongItemDetail] */
        Page_WrongItemDetail_: {
            /** Items */
            items: components["schemas"]["WrongItemDetail"][];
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
        /** PastedRoster */
        PastedRoster: {
            /** Text */
            text: string;
            /** Academicyear */
            academicYear?: number | null;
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
        /** PreviewRow */
        PreviewRow: {
            /** Displayname */
            displayName: string;
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department: string | null;
            /** Studentnumber */
            studentNumber: number | null;
            /**
             * Action
             * @enum {string}
             */
            action: "create" | "update" | "unchanged" | "choose";
            /** Accountid */
            accountId: string | null;
            /**
             * Candidateids
             * @description Accounts that could be this student.
             */
            candidateIds: string[];
            /**
             * Suggestedaccountid
             * @description The only account of an earlier year with this name. Staff must confirm it.
             */
            suggestedAccountId: string | null;
        };
        /** ProfileUpdate */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            language?: components["schemas"]["Language"] | null;
        };
        /** ProgressSummary */
        ProgressSummary: {
            /** Openwrongitemcount */
            openWrongItemCount: number;
            /** Weakstandardcount */
            weakStandardCount: number;
            /** Weakaccuracythreshold */
            weakAccuracyThreshold: number;
            /** Minattemptcount */
            minAttemptCount: number;
        };
        /**
         * QuestionItem
         * @description A question as it is asked, without its key.
         */
        QuestionItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["QuestionType"];
            /** Stem */
            stem: string;
            /** Choices */
            choices: string[] | null;
            /** Standardcode */
            standardCode: string;
        };
        /** QuestionSource */
        QuestionSource: {
            /**
             * Noteid
             * Format: uuid
             */
            noteId: string;
            /** Notetitle */
            noteTitle: string;
            /** Subject */
            subject: string;
            /**
             * Sectionid
             * Format: uuid
             */
            sectionId: string;
            /** Sectionheading */
            sectionHeading: string;
            /** Sourcepages */
            sourcePages: number[];
        };
        /**
         * QuestionType
         * @enum {string}
         */
        QuestionType: "mcq" | "short";
        /** QuizDetail */
        QuizDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["QuizKind"];
            /** Title */
            title: string | null;
            /** Noteid */
            noteId: string | null;
            status: components["schemas"]["QuizStatus"];
            /** @description Why the quiz failed, or why it has fewer questions than requestedCount. */
            error: components["schemas"]["QuizError"] | null;
            /** Requestedcount */
            requestedCount: number;
            /** Iscompleted */
            isCompleted: boolean;
            /** Questions */
            questions: components["schemas"]["QuestionItem"][];
        };
        /**
         * QuizError
         * @enum {string}
         */
        QuizError: "note_too_short" | "ai_unavailable";
        /** QuizInput */
        QuizInput: {
            /** Noteid */
            noteId?: string | null;
            /**
             * Weakonly
             * @default false
             */
            weakOnly: boolean;
            /**
             * Questioncount
             * @default 10
             */
            questionCount: number;
        };
        /**
         * QuizKind
         * @enum {string}
         */
        QuizKind: "note" | "weak" | "retry" | "exam";
        /**
         * QuizStatus
         * @enum {string}
         */
        QuizStatus: "preparing" | "ready" | "failed";
        /** QuizSummary */
        QuizSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["QuizKind"];
            /** Title */
            title: string | null;
            /** Noteid */
            noteId: string | null;
            status: components["schemas"]["QuizStatus"];
        };
        /**
         * Readiness
         * @enum {string}
         */
        Readiness: "untested" | "weak" | "solid";
        /** ReadingPosition */
        ReadingPosition: {
            /**
             * Sectionid
             * Format: uuid
             */
            sectionId: string;
            /** Offset */
            offset: number;
            /**
             * Readat
             * Format: date-time
             */
            readAt: string;
        };
        /**
         * ReplyKind
         * @enum {string}
         */
        ReplyKind: "hint" | "answer" | "explanation" | "support";
        /** ReportInput */
        ReportInput: {
            reason: components["schemas"]["ReportReason"];
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "wrongKey" | "unclear" | "notInNote";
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
        /** Results */
        Results: {
            /** Items */
            items: components["schemas"]["AttemptItem"][];
            /** Standards */
            standards: components["schemas"]["StandardBreakdown"][];
        };
        /** ReviewQuestion */
        ReviewQuestion: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["QuestionType"];
            /** Stem */
            stem: string;
            /** Choices */
            choices: string[] | null;
            /** Standardcode */
            standardCode: string;
            /** Subject */
            subject: string;
            reason: components["schemas"]["ReviewReason"];
        };
        /**
         * ReviewReason
         * @enum {string}
         */
        ReviewReason: "exam" | "tomorrow" | "weak" | "due";
        /**
         * Role
         * @enum {string}
         */
        Role: "student" | "staff";
        /** RosterBatch */
        RosterBatch: {
            /** Academicyear */
            academicYear: number;
            /** Rows */
            rows: components["schemas"]["RosterRow"][];
        };
        /** RosterBatchResult */
        RosterBatchResult: {
            /** Credentials */
            credentials: components["schemas"]["Credential"][];
            /** Updatedcount */
            updatedCount: number;
            /**
             * Existingaccounts
             * @description Rows to create that already have an account, as after a lost response.
             */
            existingAccounts: components["schemas"]["Account"][];
        };
        /** RosterPreview */
        RosterPreview: {
            /** Academicyear */
            academicYear: number;
            /** Academicyearoptions */
            academicYearOptions: number[];
            /** Rows */
            rows: components["schemas"]["PreviewRow"][];
            /** Errors */
            errors: components["schemas"]["RowError"][];
            /**
             * Accounts
             * @description Every account that the other fields refer to.
             */
            accounts: components["schemas"]["Account"][];
            /**
             * Leaverids
             * @description Active students of an earlier year who have graduated or are not listed.
             */
            leaverIds: string[];
        };
        /** RosterRow */
        RosterRow: {
            /** Displayname */
            displayName: string;
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department?: string | null;
            /** Studentnumber */
            studentNumber?: number | null;
            /**
             * Accountid
             * @description Null creates an account.
             */
            accountId?: string | null;
            /**
             * Occurrence
             * @description 2 for the second of two students that share every other field.
             * @default 1
             */
            occurrence: number;
        };
        /** RowError */
        RowError: {
            /** Rownumber */
            rowNumber: number;
            /** Sheetname */
            sheetName: string | null;
            /**
             * Code
             * @enum {string}
             */
            code: "missing_name" | "invalid_name" | "missing_class" | "invalid_grade" | "invalid_class" | "invalid_number" | "invalid_department" | "conflicting_values" | "unclear_row" | "duplicate_row" | "duplicate_number" | "unknown_login_id";
            /**
             * Text
             * @description The start of the row, to help staff find it.
             */
            text: string;
        };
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
        /** SearchResult */
        SearchResult: {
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
            /** Matches */
            matches: components["schemas"]["SectionMatch"][];
        };
        /** SectionCorrection */
        SectionCorrection: {
            /** Heading */
            heading: string;
            /** Body */
            body: string;
            /** Tables */
            tables: components["schemas"]["NoteTableInput"][];
            /** Flow */
            flow: string[];
            /** Exampoints */
            examPoints: string[];
        };
        /** SectionMatch */
        SectionMatch: {
            /**
             * Sectionid
             * Format: uuid
             */
            sectionId: string;
            /** Heading */
            heading: string;
            snippet: components["schemas"]["Snippet"] | null;
        };
        /** ShareLink */
        ShareLink: {
            /** Token */
            token: string;
            /** Url */
            url: string;
        };
        /** SharedNote */
        SharedNote: {
            /** Subject */
            subject: string;
            /** Unit */
            unit: string;
            /** Title */
            title: string;
            /** Sections */
            sections: components["schemas"]["SharedSection"][];
            /** Librarynoteid */
            libraryNoteId: string | null;
        };
        /** SharedSection */
        SharedSection: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Heading */
            heading: string;
            /** Body */
            body: string;
            /** Tables */
            tables: components["schemas"]["NoteTable"][];
            /** Flow */
            flow: string[];
            /** Exampoints */
            examPoints: string[];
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
        /** Snippet */
        Snippet: {
            /** Before */
            before: string;
            /** Match */
            match: string;
            /** After */
            after: string;
        };
        /** SpreadsheetRequest */
        SpreadsheetRequest: {
            language: components["schemas"]["Language"];
            /** Rows */
            rows: components["schemas"]["SpreadsheetRow"][];
        };
        /** SpreadsheetRow */
        SpreadsheetRow: {
            /** Displayname */
            displayName: string;
            /** Grade */
            grade?: number | null;
            /** Classname */
            className?: string | null;
            /** Department */
            department?: string | null;
            /** Studentnumber */
            studentNumber?: number | null;
            /** Loginid */
            loginId: string;
            /** Temporarypassword */
            temporaryPassword: string;
        };
        /** StaffAssessment */
        StaffAssessment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Subject */
            subject: string;
            /** Instructions */
            instructions: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Audience */
            audience: components["schemas"]["AudienceTarget-Output"][];
            /**
             * Submittedcount
             * @description On time; excludes `lateCount`.
             */
            submittedCount: number;
            /** Latecount */
            lateCount: number;
            /** Missingcount */
            missingCount: number;
        };
        /** StaffClub */
        StaffClub: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Capacity */
            capacity: number;
            /**
             * Deadline
             * Format: date-time
             */
            deadline: string;
            /** Audience */
            audience: components["schemas"]["AudienceTarget-Output"][];
            /** Acceptedcount */
            acceptedCount: number;
            /** Pendingcount */
            pendingCount: number;
            /** Rejectedcount */
            rejectedCount: number;
        };
        /** StandardBreakdown */
        StandardBreakdown: {
            /** Standardcode */
            standardCode: string;
            /** Statement */
            statement: string;
            /** Correct */
            correct: number;
            /** Total */
            total: number;
            /**
             * Isweak
             * @description By all of the student's attempts, not only these.
             */
            isWeak: boolean;
        };
        /** StandardStatItem */
        StandardStatItem: {
            /** Standardcode */
            standardCode: string;
            /** Statement */
            statement: string;
            /** Subject */
            subject: string;
            /** Correct */
            correct: number;
            /** Total */
            total: number;
            /** Accuracy */
            accuracy: number;
            /** Isweak */
            isWeak: boolean;
            /** Hasenoughdata */
            hasEnoughData: boolean;
        };
        /** StudentAssessment */
        StudentAssessment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Subject */
            subject: string;
            /** Instructions */
            instructions: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Audience */
            audience: components["schemas"]["AudienceTarget-Output"][];
            /** Authorname */
            authorName: string | null;
            submission: components["schemas"]["SubmissionItem"] | null;
        };
        /** StudentClub */
        StudentClub: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Capacity */
            capacity: number;
            /**
             * Deadline
             * Format: date-time
             */
            deadline: string;
            /** Audience */
            audience: components["schemas"]["AudienceTarget-Output"][];
            /** Acceptedcount */
            acceptedCount: number;
            application: components["schemas"]["ClubApplicationItem"] | null;
        };
        /** StudentFields */
        StudentFields: {
            /** Displayname */
            displayName: string;
            /** Grade */
            grade: number;
            /** Classname */
            className: string;
            /** Department */
            department?: string | null;
            /** Studentnumber */
            studentNumber?: number | null;
        };
        /** SubjectWrongCounts */
        SubjectWrongCounts: {
            /** Subject */
            subject: string;
            /** Opencount */
            openCount: number;
            /** Masteredcount */
            masteredCount: number;
        };
        /** SubmissionCommentInput */
        SubmissionCommentInput: {
            /**
             * Comment
             * @description An empty string removes the comment.
             * @default
             */
            comment: string;
        };
        /** SubmissionFileItem */
        SubmissionFileItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Mediatype */
            mediaType: string;
            /** Bytecount */
            byteCount: number;
        };
        /** SubmissionItem */
        SubmissionItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Late */
            late: boolean;
            /** Comment */
            comment: string | null;
            /** Commentedat */
            commentedAt: string | null;
            /** Files */
            files: components["schemas"]["SubmissionFileItem"][];
        };
        /**
         * SubmissionStatus
         * @enum {string}
         */
        SubmissionStatus: "submitted" | "late" | "missing";
        /** ThreadContextResponse */
        ThreadContextResponse: {
            /** Noteid */
            noteId: string | null;
            /** Notetitle */
            noteTitle: string | null;
            /** Questionid */
            questionId: string | null;
            /** Questionstem */
            questionStem: string | null;
        };
        /** ThreadCreate */
        ThreadCreate: {
            /**
             * Id
             * Format: uuid
             * @description Repeating an id returns its thread.
             */
            id?: string;
            /** Noteid */
            noteId?: string | null;
            /** Quote */
            quote?: string | null;
            /**
             * Questionid
             * @description A wrong-answer notebook item.
             */
            questionId?: string | null;
        };
        /** ThreadResponse */
        ThreadResponse: {
            /** Noteid */
            noteId: string | null;
            /** Notetitle */
            noteTitle: string | null;
            /** Questionid */
            questionId: string | null;
            /** Questionstem */
            questionStem: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Quote */
            quote: string | null;
            /** Lastmessagetext */
            lastMessageText: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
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
        /** UnitReadiness */
        UnitReadiness: {
            /** Subject */
            subject: string;
            /** Unit */
            unit: string;
            readiness: components["schemas"]["Readiness"];
            nextAction: components["schemas"]["NextAction"];
            /** Notecount */
            noteCount: number;
            /** Correct */
            correct: number;
            /** Total */
            total: number;
            /** Openwrongcount */
            openWrongCount: number;
        };
        /**
         * UnreadNotices
         * @description IDs rather than a count, so that a phone can subtract the reads it has not sent yet.
         */
        UnreadNotices: {
            /** Noticeids */
            noticeIds: string[];
        };
        /** UploadCreate */
        UploadCreate: {
            /**
             * Id
             * Format: uuid
             * @description Repeating an id returns its upload.
             */
            id?: string;
            /**
             * Subject
             * @default
             */
            subject: string;
            /**
             * Files
             * @description Photos and PDFs, in page order.
             */
            files: string[];
        };
        /**
         * UploadFailure
         * @enum {string}
         */
        UploadFailure: "ai_unavailable" | "ai_invalid_output" | "ai_refused" | "file_damaged" | "image_too_many_pixels" | "no_readable_pages" | "processing_failed";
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
        /** WrongItemDetail */
        WrongItemDetail: {
            /**
             * Questionid
             * Format: uuid
             */
            questionId: string;
            type: components["schemas"]["QuestionType"];
            /** Stem */
            stem: string;
            /** Choices */
            choices: string[] | null;
            /** Standardcode */
            standardCode: string;
            /** Answer */
            answer: string;
            /** Explanation */
            explanation: string;
            source: components["schemas"]["QuestionSource"];
            status: components["schemas"]["WrongItemStatus"];
            /** Misscount */
            missCount: number;
            /** Correctstreak */
            correctStreak: number;
            /**
             * Response
             * @description The response of the latest miss.
             */
            response: string;
            /**
             * Lastmissedat
             * Format: date-time
             */
            lastMissedAt: string;
        };
        /** WrongItemFilter */
        WrongItemFilter: {
            /** Subject */
            subject?: string | null;
            /** Unit */
            unit?: string | null;
            status?: components["schemas"]["WrongItemStatus"] | null;
        };
        /**
         * WrongItemStatus
         * @enum {string}
         */
        WrongItemStatus: "open" | "mastered";
        /** WrongItemStatusInput */
        WrongItemStatusInput: {
            status: components["schemas"]["WrongItemStatus"];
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
    delete_own_account_me_delete: {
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
    export_own_data_me_export_get: {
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
                    "application/zip": unknown;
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
                kind: "normal" | "exam" | "holiday" | "cancelledPeriods";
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
                "multipart/form-data": components["schemas"]["UploadCreate"];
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
    get_landing_page_shared__token__get: {
        parameters: {
            query?: never;
            header?: {
                "accept-language"?: string;
            };
            path: {
                token: string;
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
                    "text/html": string;
                };
            };
            /** @description The request was refused; `code` says why. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server or a service it needs failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_apple_association__well_known_apple_app_site_association_get: {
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
                    "application/json": {
                        [key: string]: unknown;
                    };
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
    get_android_association__well_known_assetlinks_json_get: {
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
                    "application/json": {
                        [key: string]: unknown;
                    }[];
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
    get_library_library_get: {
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
                    "application/json": components["schemas"]["Library"];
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
    list_units_library_units_get: {
        parameters: {
            query: {
                subject: string;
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
                    "application/json": components["schemas"]["Page_LibraryUnit_"];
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
    search_notes_library_search_get: {
        parameters: {
            query: {
                q: string;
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
                    "application/json": components["schemas"]["Page_SearchResult_"];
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
    list_notes_notes_get: {
        parameters: {
            query?: {
                subject?: string | null;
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
                    "application/json": components["schemas"]["Page_NoteSummary_"];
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
    get_note_notes__note_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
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
                    "application/json": components["schemas"]["NoteDetail"];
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
    delete_note_notes__note_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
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
    update_note_notes__note_id__patch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteUpdate"];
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
    correct_section_notes__note_id__sections__section_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                section_id: string;
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SectionCorrection"];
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
    save_position_notes__note_id__position_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadingPosition"];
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
    list_bookmarks_bookmarks_get: {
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
                    "application/json": components["schemas"]["Page_BookmarkItem_"];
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
    add_bookmark_notes__note_id__bookmarks__section_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                section_id: string;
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
    remove_bookmark_notes__note_id__bookmarks__section_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
                section_id: string;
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
    share_note_notes__note_id__share_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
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
                    "application/json": components["schemas"]["ShareLink"];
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
    revoke_share_notes__note_id__share_delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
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
    get_shared_note_shared_notes__token__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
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
                    "application/json": components["schemas"]["SharedNote"];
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
    save_shared_note_shared_notes__token__copy_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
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
                    "application/json": components["schemas"]["NoteLabels"];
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
    create_quiz_quizzes_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuizInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuizDetail"];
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
    list_unfinished_quizzes_quizzes_unfinished_get: {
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
                    "application/json": components["schemas"]["Page_QuizSummary_"];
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
    get_quiz_quizzes__quiz_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                quiz_id: string;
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
                    "application/json": components["schemas"]["QuizDetail"];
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
    delete_quiz_quizzes__quiz_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                quiz_id: string;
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
    retry_quiz_preparation_quizzes__quiz_id__retry_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                quiz_id: string;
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
                    "application/json": components["schemas"]["QuizDetail"];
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
    get_quiz_results_quizzes__quiz_id__results_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                quiz_id: string;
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
                    "application/json": components["schemas"]["Results"];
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
    create_attempts_attempts_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttemptsInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GradedAttempts"];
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
    decide_attempt_attempts__attempt_id__decision_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                attempt_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DecisionInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttemptItem"];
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
    report_question_questions__question_id__report_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                question_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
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
    list_wrong_items_wrong_items_get: {
        parameters: {
            query?: {
                subject?: string | null;
                status?: components["schemas"]["WrongItemStatus"] | null;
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
                    "application/json": components["schemas"]["Page_WrongItemDetail_"];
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
    list_wrong_item_subjects_wrong_items_subjects_get: {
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
                    "application/json": components["schemas"]["Page_SubjectWrongCounts_"];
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
    create_retry_quiz_wrong_items_quizzes_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WrongItemFilter"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuizDetail"];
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
    set_wrong_item_status_wrong_items__question_id__status_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                question_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WrongItemStatusInput"];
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
    list_standard_stats_standard_stats_get: {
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
                    "application/json": components["schemas"]["Page_StandardStatItem_"];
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
    get_progress_summary_progress_get: {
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
                    "application/json": components["schemas"]["ProgressSummary"];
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
    get_daily_review_reviews_today_get: {
        parameters: {
            query?: {
                tomorrowSubject?: string[] | null;
                date?: string | null;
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
                    "application/json": components["schemas"]["DailyReview"];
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
    get_review_results_reviews_results_get: {
        parameters: {
            query?: {
                date?: string | null;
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
                    "application/json": components["schemas"]["Results"];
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
    list_exams_exams_get: {
        parameters: {
            query?: {
                date?: string | null;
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
                    "application/json": components["schemas"]["Page_ExamItem_"];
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
    save_exam_exams__exam_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                exam_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExamInput"];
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
    delete_exam_exams__exam_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                exam_id: string;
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
    list_unit_readiness_exams__exam_id__units_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                exam_id: string;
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
                    "application/json": components["schemas"]["Page_UnitReadiness_"];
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
    create_exam_quiz_exams__exam_id__quizzes_post: {
        parameters: {
            query?: {
                date?: string | null;
            };
            header?: never;
            path: {
                exam_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExamQuizInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuizDetail"];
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
    list_threads_threads_get: {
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
                    "application/json": components["schemas"]["Page_ThreadResponse_"];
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
    create_thread_threads_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadResponse"];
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
    get_thread_context_threads_context_get: {
        parameters: {
            query?: {
                noteId?: string | null;
                questionId?: string | null;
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
                    "application/json": components["schemas"]["ThreadContextResponse"];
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
    get_thread_threads__thread_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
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
                    "application/json": components["schemas"]["ThreadResponse"];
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
    delete_thread_threads__thread_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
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
    list_messages_threads__thread_id__messages_get: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                thread_id: string;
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
                    "application/json": components["schemas"]["Page_MessageResponse_"];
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
    send_message_threads__thread_id__messages_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["MessageCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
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
    get_message_image_threads__thread_id__messages__message_id__image_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
                message_id: string;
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
    list_audience_classes_staff_audience_classes_get: {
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
                    "application/json": components["schemas"]["Page_AudienceClass_"];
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
    list_notices_notices_get: {
        parameters: {
            query?: {
                q?: string;
                unreadOnly?: boolean;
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
                    "application/json": components["schemas"]["Page_NoticeItem_"];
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
    list_unread_notice_ids_notices_unread_get: {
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
                    "application/json": components["schemas"]["UnreadNotices"];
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
    get_notice_notices__notice_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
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
                    "application/json": components["schemas"]["NoticeItem"];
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
    mark_notice_read_notices__notice_id__read_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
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
    create_notice_staff_notices_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticeInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeItem"];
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
    update_notice_staff_notices__notice_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticeInput"];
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
    delete_notice_staff_notices__notice_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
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
    set_notice_pinned_staff_notices__notice_id__pin_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticePinInput"];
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
    count_notice_readers_staff_notices__notice_id__readership_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notice_id: string;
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
                    "application/json": components["schemas"]["NoticeReadership"];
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
    list_student_assessments_assessments_get: {
        parameters: {
            query?: {
                deadline?: components["schemas"]["DeadlineFilter"];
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
                    "application/json": components["schemas"]["Page_StudentAssessment_"];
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
    get_student_assessment_assessments__assessment_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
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
                    "application/json": components["schemas"]["StudentAssessment"];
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
    submit_assessment_assessments__assessment_id__submission_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_submit_assessment_assessments__assessment_id__submission_post"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionItem"];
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
    download_submission_file_submission_files__file_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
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
                    "*/*": unknown;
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
    list_staff_assessments_staff_assessments_get: {
        parameters: {
            query?: {
                deadline?: components["schemas"]["DeadlineFilter"];
                ownOnly?: boolean;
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
                    "application/json": components["schemas"]["Page_StaffAssessment_"];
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
    create_assessment_staff_assessments_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssessmentInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAssessment"];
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
    get_staff_assessment_staff_assessments__assessment_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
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
                    "application/json": components["schemas"]["StaffAssessment"];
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
    update_assessment_staff_assessments__assessment_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssessmentInput"];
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
    delete_assessment_staff_assessments__assessment_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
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
    list_assessment_students_staff_assessments__assessment_id__students_get: {
        parameters: {
            query?: {
                status?: components["schemas"]["SubmissionStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                assessment_id: string;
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
                    "application/json": components["schemas"]["Page_AssessmentStudent_"];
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
    download_submission_archive_staff_assessments__assessment_id__archive_get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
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
                    "application/zip": unknown;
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
    get_submission_staff_submissions__submission_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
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
                    "application/json": components["schemas"]["AssessmentStudent"];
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
    set_submission_comment_staff_submissions__submission_id__comment_put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmissionCommentInput"];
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
    list_student_clubs_clubs_get: {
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
                    "application/json": components["schemas"]["Page_StudentClub_"];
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
    get_student_club_clubs__club_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                club_id: string;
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
                    "application/json": components["schemas"]["StudentClub"];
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
    apply_to_club_clubs__club_id__application_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                club_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubApplicationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubApplicationItem"];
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
    list_staff_clubs_staff_clubs_get: {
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
                    "application/json": components["schemas"]["Page_StaffClub_"];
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
    create_club_staff_clubs_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffClub"];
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
    get_staff_club_staff_clubs__club_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                club_id: string;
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
                    "application/json": components["schemas"]["StaffClub"];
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
    update_club_staff_clubs__club_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                club_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubInput"];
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
    delete_club_staff_clubs__club_id__delete: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                club_id: string;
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
    list_club_applicants_staff_clubs__club_id__applications_get: {
        parameters: {
            query?: {
                status?: components["schemas"]["ApplicationStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                club_id: string;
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
                    "application/json": components["schemas"]["Page_ClubApplicant_"];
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
    decide_club_application_staff_clubs__club_id__applications__application_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                application_id: string;
                club_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubDecisionInput"];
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
    list_accounts_accounts_get: {
        parameters: {
            query?: {
                role?: components["schemas"]["Role"];
                /** @description Part of a name or login ID. */
                q?: string;
                grade?: number | null;
                className?: string | null;
                department?: string | null;
                /** @description Without it, only a search includes deactivated accounts. */
                status?: ("signed_in" | "not_signed_in" | "deactivated") | null;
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
                    "application/json": components["schemas"]["Page_Account_"];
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
    get_account_summary_accounts_summary_get: {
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
                    "application/json": components["schemas"]["AccountSummary"];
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
    get_account_accounts__account_id__get: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                account_id: string;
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
                    "application/json": components["schemas"]["AccountDetail"];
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
    create_staff_account_accounts_staff_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewStaffAccount"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credential"];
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
    create_student_account_accounts_students_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StudentFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credential"];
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
    edit_student_account_accounts_students__account_id__put: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                account_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StudentFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountDetail"];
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
    reset_passwords_accounts_password_resets_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountSelection"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Credential_"];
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
    set_accounts_active_accounts_activation_put: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActivationRequest"];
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
    create_credential_spreadsheet_accounts_spreadsheet_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SpreadsheetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": unknown;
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
    preview_pasted_roster_accounts_roster_text_preview_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PastedRoster"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterPreview"];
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
    preview_roster_file_accounts_roster_file_preview_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_preview_roster_file_accounts_roster_file_preview_post"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterPreview"];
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
    apply_roster_batch_accounts_roster_batches_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterBatchResult"];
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
