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
    en: duty to have safety management system; which elements apply; 14 or 8 elements; safety plan; who must set up SMS; contractor safety programme; develop implement maintain
    zh: 須設安全管理制度; 適用元素; 14項或8項; 安全計劃; 安全管理體系; 承建商要唔要做安全管理系統; 建立實施維持; 大型地盤
  s9:
    en: written safety policy; review every 2 years; policy statement contents; tell workers; company health and safety statement; how often to update; allocate responsibilities
    zh: 書面安全政策; 每2年檢討; 政策聲明內容; 告知工人; 安全方針; 幾耐更新一次; 責任分配; 備存供查閱
  s10:
    en: when safety committee is required; 100 workers; set up committee; act on recommendations; site safety committee mandatory; large contract; form a committee
    zh: 成立安全委員會; 100名工人; 幾時要設安委會; 落實建議; 地盤使唔使開安全會; 一億元合約; 設立安全生產委員會
  s11:
    en: safety committee meetings every 3 months; half worker representatives; minutes kept 5 years; membership; how often does committee meet; quarterly; labour representation; terms of reference
    zh: 安全委員會每3個月開會; 半數工人代表; 會議紀錄保存5年; 成員組成; 安全會幾耐開一次; 每季; 工人代表比例; 職權範圍
  s12:
    en: dismissal of safety committee member; discrimination; worker representative protection; sacked for raising issues at safety meeting; victimisation; threats
    zh: 保障安全委員會成員; 不得解僱; 歧視工人代表; 安全會發言被炒; 報復; 威脅終止僱用
  s13:
    en: how often safety audit; every 6 months for construction; appoint registered safety auditor; RSA; audit frequency; twice a year; who can audit site; 12 months other undertakings
    zh: 安全審核幾耐一次; 建築工程每6個月; 委任註冊安全審核員; 半年一次; 安全審計頻率; 邊個做審核; 其他經營每12個月
  s14:
    en: assist safety auditor; in-house auditor workload; facilities and information; give auditor access; time off other duties; cooperate
    zh: 協助安全審核員; 內部審核員工作量; 提供設施資料; 配合審核; 僱員兼任審核員; 不得派太多其他工作
  s15:
    en: audit report in 28 days; auditor keeps copy 5 years; submit to contractor; when is audit report due; deadline after audit; retention
    zh: 審核報告28天內提交; 審核員保存5年; 交承建商; 審核完幾耐交報告; 安全審計報告期限; 副本留幾耐
  s16:
    en: after receiving audit report; countersign; action plan 14 days; send to Labour Department 21 days; keep 5 years; respond to audit findings; corrective plan deadline; implement recommendations
    zh: 收到審核報告後; 加簽; 14天內改善計劃; 21天內交勞工處; 保存5年; 審核建議點跟進; 整改方案期限; 報告留幾耐
  s17:
    en: produce audit report; officer inspection; copy within 14 days; show audit to inspector; supporting documents; improvement plan
    zh: 出示審核報告; 供查閱; 14天內交副本; 勞工處要睇審核報告; 證明文件; 改善計劃
  s18:
    en: advance notice of safety audit; 14 days before; auditor notifies Commissioner; tell Labour Department before audit; notice period; date time place
    zh: 安全審核預先通知; 14天前; 審核員通知勞工處; 審核前幾多日通知; 日期時間地點; 事先報備
  s19:
    en: safety review officer; 50 to 99 workers; review every 6 months; display appointment; medium site review; can own staff do it; how often
    zh: 安全查核員; 50至99名工人; 每6個月查核; 張貼委任書; 中型地盤; 自己員工可唔可以做查核; 半年一次
  s20:
    en: assist safety review officer; facilities; employee reviewer workload
    zh: 協助安全查核員; 提供設施; 僱員兼任工作量
  s21:
    en: review report in 28 days; reviewer keeps copy 3 years; submission; review report deadline; retention period
    zh: 查核報告28天內提交; 查核員保存3年; 查核完幾耐交報告; 副本保存期
  s22:
    en: after safety review report; countersign; improvement plan 14 days; submit in 21 days; follow up review findings; keep 5 years; send to Commissioner
    zh: 收到查核報告後; 加簽; 14天改善計劃; 21天內呈交; 跟進查核建議; 保存5年; 交勞工處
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
    en: penalty for no safety management system; missed audit fine; no safety committee; imprisonment; how much is fine; $400,000 and 6 months; late audit report
    zh: 沒有安全管理制度罰則; 漏做審核罰款; 沒有安全委員會; 監禁; 罰幾多; 40萬及6個月; 遲交審核報告
  s35:
    en: defence for not following audit recommendation; economically impracticable; alternative steps; recommendation too expensive; must all findings be fixed
    zh: 未落實審核建議免責辯護; 經濟上不可行; 其他改善步驟; 建議太貴做唔到; 係咪一定要跟; 已採取足夠步驟
  s37:
    en: serving safety management notices; post or fax; company address
    zh: 送達安全管理通知; 郵寄傳真; 公司地址
  sch1:
    en: how to become registered safety auditor; RSA qualifications; eligibility
    zh: 如何成為註冊安全審核員; 資格要求
  sch1_s1:
    en: safety auditor experience; registered safety officer; 3 years managerial; training scheme; qualify as RSA; years needed; safety manager
    zh: 審核員經驗要求; 註冊安全主任; 3年管理經驗; 完成訓練計劃; 點做安全審核員; 要幾多年資; 安全主任升審核員
  sch2:
    en: auditor training provider; scheme operator eligibility; course requirements
    zh: 審核員訓練機構; 計劃營辦人資格; 課程要求
  sch3:
    en: which contractors need safety management system; threshold; 50 or 100 workers; $100 million contract; how many workers trigger audit; audit or review; project size
    zh: 哪些承建商須設安全管理制度; 門檻; 50或100名工人; 一億元合約; 幾多人要做安全審核; 審核定查核; 工程規模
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
  sch4_P1_s5:
    en: safety inspection programme; regular site walks; identify and rectify hazards
    zh: 安全視察計劃; 定期巡查; 隱患排查整改
  sch4_P1_s7:
    en: accident and incident investigation; find root cause
    zh: 調查意外事故; 找出成因
  sch4_P1_s8:
    en: emergency preparedness; emergency response plan
    zh: 緊急應變計劃; 應急預案
  sch4_P2_s1:
    en: evaluate select and control subcontractors; subcontractor safety obligations
    zh: 評核挑選管控次承建商; 分包安全管理
  sch4_P3_s1:
    en: job hazard analysis; develop safety procedures
    zh: 評估工作危險; 制定安全程序
