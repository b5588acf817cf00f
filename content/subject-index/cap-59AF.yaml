chapter:
  en: Safety Management Regulation; SMS; safety audit; safety review; safety committee
  zh: 工廠及工業經營(安全管理)規例; 安全管理制度; 安全審核; 安全查核; 安全委員會
provisions:
  s2:
    en: meaning of safety audit; meaning of safety review; meaning of safety management system; meaning of registered safety auditor
    zh: 安全審核定義; 安全查核定義; 安全管理制度定義; 註冊安全審核員定義
  s3:
    en: register of safety auditors; public list; change of address 21 days
    zh: 安全審核員名冊; 公眾查閱; 更改地址21天
  s4:
    en: eligibility of safety auditor; scheme operator; who can register
    zh: 安全審核員註冊資格; 計劃營辦人; 誰可註冊
  s5:
    en: apply to be safety auditor; RSA application; approved form
    zh: 申請註冊安全審核員; 申請表; 認可格式
  s6:
    en: approval of auditor registration; fit and proper; conditions
    zh: 審批審核員註冊; 適當人選; 附加條件
  s7:
    en: auditor registration refused; notice of decision; reasons
    zh: 拒絕審核員註冊; 決定通知; 理由
  s8:
    en: duty to have safety management system; which elements apply; 14 or 8 elements; safety plan
    zh: 須設安全管理制度; 適用元素; 14項或8項; 安全計劃; 安全管理體系
  s9:
    en: written safety policy; review every 2 years; policy statement contents; tell workers
    zh: 書面安全政策; 每2年檢討; 政策聲明內容; 告知工人
  s10:
    en: when safety committee is required; 100 workers; set up committee; act on recommendations
    zh: 成立安全委員會; 100名工人; 幾時要設安委會; 落實建議
  s11:
    en: safety committee meetings every 3 months; half worker representatives; minutes kept 5 years; membership
    zh: 安全委員會每3個月開會; 半數工人代表; 會議紀錄保存5年; 成員組成
  s12:
    en: dismissal of safety committee member; discrimination; worker representative protection
    zh: 保障安全委員會成員; 不得解僱; 歧視工人代表
  s13:
    en: how often safety audit; every 6 months for construction; appoint registered safety auditor; RSA
    zh: 安全審核幾耐一次; 建築工程每6個月; 委任註冊安全審核員
  s14:
    en: assist safety auditor; in-house auditor workload; facilities and information
    zh: 協助安全審核員; 內部審核員工作量; 提供設施資料
  s15:
    en: audit report in 28 days; auditor keeps copy 5 years; submit to contractor
    zh: 審核報告28天內提交; 審核員保存5年; 交承建商
  s16:
    en: after receiving audit report; countersign; action plan 14 days; send to Labour Department 21 days; keep 5 years
    zh: 收到審核報告後; 加簽; 14天內改善計劃; 21天內交勞工處; 保存5年
  s17:
    en: produce audit report; officer inspection; copy within 14 days
    zh: 出示審核報告; 供查閱; 14天內交副本
  s18:
    en: advance notice of safety audit; 14 days before; auditor notifies Commissioner
    zh: 安全審核預先通知; 14天前; 審核員通知勞工處
  s19:
    en: safety review officer; 50 to 99 workers; review every 6 months; display appointment
    zh: 安全查核員; 50至99名工人; 每6個月查核; 張貼委任書
  s20:
    en: assist safety review officer; facilities; employee reviewer workload
    zh: 協助安全查核員; 提供設施; 僱員兼任工作量
  s21:
    en: review report in 28 days; reviewer keeps copy 3 years; submission
    zh: 查核報告28天內提交; 查核員保存3年
  s22:
    en: after safety review report; countersign; improvement plan 14 days; submit in 21 days
    zh: 收到查核報告後; 加簽; 14天改善計劃; 21天內呈交
  s23:
    en: produce safety review report; inspection; copy in 14 days
    zh: 出示查核報告; 供查閱; 14天內交副本
  s24:
    en: replace safety review officer; incompetent reviewer; Commissioner's direction
    zh: 撤換安全查核員; 不勝任; 處長指示
  s25:
    en: complaint against safety auditor; disciplinary referral; registration by fraud
    zh: 投訴安全審核員; 轉介紀律聆訊; 欺詐註冊
  s28:
    en: auditor disciplinary hearing; legal representation; procedure
    zh: 審核員紀律聆訊; 律師代表; 程序
  s29:
    en: auditor struck off; suspension; reprimand; disciplinary powers; costs
    zh: 審核員除牌; 暫時吊銷; 譴責; 紀律處分
  s30:
    en: auditor appeal; 28 days; Administrative Appeals Board; refusal or cancellation
    zh: 審核員上訴; 28天; 行政上訴委員會; 不服取消註冊
  s31:
    en: gazette auditor suspension; publish cancellation
    zh: 刊憲公布; 審核員被吊銷註冊
  s32:
    en: auditor confidentiality; disclosing audit information; review officer secrecy
    zh: 審核員保密責任; 披露審核資料; 查核員
  s33:
    en: Labour Department checks audit; monitor auditor performance; 14 days notice
    zh: 勞工處視察審核; 評核審核員表現; 14天通知
  s34:
    en: penalty for no safety management system; missed audit fine; no safety committee; imprisonment
    zh: 沒有安全管理制度罰則; 漏做審核罰款; 沒有安全委員會; 監禁
  s35:
    en: defence for not following audit recommendation; economically impracticable; alternative steps
    zh: 未落實審核建議免責辯護; 經濟上不可行; 其他改善步驟
  s37:
    en: serving safety management notices; post or fax; company address
    zh: 送達安全管理通知; 郵寄傳真; 公司地址
  sch1:
    en: how to become registered safety auditor; RSA qualifications; eligibility
    zh: 如何成為註冊安全審核員; 資格要求
  sch1_s1:
    en: safety auditor experience; registered safety officer; 3 years managerial; training scheme
    zh: 審核員經驗要求; 註冊安全主任; 3年管理經驗; 完成訓練計劃
  sch2:
    en: auditor training provider; scheme operator eligibility; course requirements
    zh: 審核員訓練機構; 計劃營辦人資格; 課程要求
  sch3:
    en: which contractors need safety management system; threshold; 50 or 100 workers; $100 million contract
    zh: 哪些承建商須設安全管理制度; 門檻; 50或100名工人; 一億元合約
  sch3_P1_s1:
    en: 100 or more workers on one site; audit threshold; full safety management system
    zh: 單一地盤100人或以上; 安全審核門檻
  sch3_P1_s2:
    en: contract value $100 million; safety audit threshold by contract sum
    zh: 合約價值一億元; 按工程金額須安全審核
  sch3_P2_s1:
    en: 50 to 99 workers on one site; safety review threshold
    zh: 單一地盤50至99人; 安全查核門檻
  sch3_P3_s1:
    en: 100 workers across several sites; combined headcount; safety audit
    zh: 多個地盤合共100人; 安全審核
  sch3_P4_s1:
    en: 50 to 99 workers across several sites; combined headcount; safety review
    zh: 多個地盤合共50至99人; 安全查核
  sch4:
    en: 14 elements of safety management; policy organisation training; in-house rules; inspection; PPE programme; accident investigation; emergency preparedness; subcontractor control; job hazard analysis
    zh: 安全管理14項元素; 政策架構訓練; 內部安全規則; 視察計劃; 個人防護; 意外調查; 應急準備; 管制分判商; 工作危險分析
